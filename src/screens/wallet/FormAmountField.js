import { useController } from 'react-hook-form';

import { AmountField } from '../../components/AmountField';

/** An AmountField bound to the react-hook-form field `name`. An edit also revalidates `deps`. */
export function FormAmountField({ control, name, deps, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps } });

  return (
    <AmountField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      placeholder="0.00"
      {...props}
    />
  );
}
