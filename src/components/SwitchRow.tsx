import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';
import type { SwitchProps } from './Switch.types';

export type SwitchRowProps = Omit<ListRowProps, 'control'> & Omit<SwitchProps, 'label'>;

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow {...props} control={<Switch label={props.title} isOn={isOn} onChange={onChange} />} />
  );
}
