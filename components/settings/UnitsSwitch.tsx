import { Segments } from '@/components/ui/Segments';
import { useServices } from '@/contexts/ServicesContext';
import { UNITS } from '@/core/model/settings';
import { useUnits } from '@/hooks/useUnits';

export function UnitsSwitch() {
  const { settings } = useServices().storage;
  return (
    <Segments
      label="Units"
      options={UNITS}
      value={useUnits()}
      onChange={(units) => settings.update({ units })}
    />
  );
}
