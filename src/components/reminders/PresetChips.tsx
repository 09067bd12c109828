import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import { useFormField } from '@/hooks/forms/useFormField';

interface PresetChipsProps {
  /** The number field that a chip fills. */
  name: string;
  presets: readonly number[];
  formatPreset(preset: number): string;
}

export function PresetChips({ name, presets, formatPreset }: PresetChipsProps): ReactElement {
  const { value, setValue } = useFormField<string>(name);
  return (
    <Row isWrapping>
      {presets.map((preset) => (
        <Chip
          key={preset}
          label={formatPreset(preset)}
          isSelected={value === String(preset)}
          onPress={() => setValue(String(preset))}
        />
      ))}
    </Row>
  );
}
