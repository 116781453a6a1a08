import '@/config/animation';

import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';

import { App } from '@/App';
import { backendUrl } from '@/config/build';
import { createHttpPlacesApi } from '@/services/api/httpPlacesApi';
import { createServices } from '@/services/createServices';

const starting = createServices(createHttpPlacesApi(backendUrl, getLocales()[0].languageTag));

registerRootComponent(() => createElement(App, { starting }));
