import { useController } from 'react-hook-form';

import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/SwitchRow';

/** A SwitchRow bound to the react-hook-form field `name`. */
export function FormSwitchRow({ control, name, icon, ...props }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      leading={icon && <IconTile icon={icon} />}
      value={field.value}
      onValueChange={field.onChange}
      {...props}
    />
  );
}
