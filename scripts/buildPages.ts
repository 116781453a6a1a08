import { buildPages } from './pages/build';

void buildPages();
