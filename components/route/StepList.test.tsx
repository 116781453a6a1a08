import { render, screen } from '@testing-library/react-native';

import { tap } from '@/components/search/testing/steps';
import { Drawer } from '@/components/ui/Drawer';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createFakePlacesApi, HOME } from '@/services/api/testing/fakePlacesApi';
import { createServices } from '@/services/createServices';

import { StepList } from './StepList';

const route = {
  steps: Array.from({ length: 500 }, (_, index) => ({
    ...HOME,
    maneuver: 'turn-left',
    instruction: `Turn ${index}`,
    distanceM: 999.6,
  })),
};

async function renderSteps(currentIndex) {
  render(
    <ServicesContext value={await createServices(createFakePlacesApi())}>
      <Drawer label="Steps" heightShare={0.6}>
        <StepList {...{ route, currentIndex }} selectedIndex={null} onSelect={() => {}} />
      </Drawer>
    </ServicesContext>,
  );
}

const names = () =>
  screen.getAllByRole('button', { name: /^Turn/ }).map((row) => row.props.accessibilityLabel);

it('draws only the start of a long list', async () => {
  await renderSteps();
  expect(names()[0]).toBe('Turn 0, 1.0 km');
  expect(names().length).toBeLessThan(30);
});

it('opens at the current step during a trip, with the earlier ones done', async () => {
  await renderSteps(300);
  expect(names().slice(0, 3)).toEqual([
    'Turn 299, 1.0 km, done',
    'Turn 300, 1.0 km, current',
    'Turn 301, 1.0 km',
  ]);
  await tap('Show earlier steps');
  expect(names()[0]).toBe('Turn 0, 1.0 km, done');
});
