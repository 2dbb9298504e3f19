import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  /** Defaults to whether `leading` is given. */
  isIndicatorTrailing?: boolean;
}

/** A row that is a checkbox or a radio button. */
export function ChoiceRow({
  isChecked,
  leading,
  trailing,
  isIndicatorTrailing = Boolean(leading),
  ...props
}: ChoiceRowProps) {
  const indicator = <CheckCircle isChecked={isChecked} />;
  return (
    <ListRow
      aria-checked={isChecked}
      leading={isIndicatorTrailing ? leading : indicator}
      trailing={isIndicatorTrailing ? indicator : trailing}
      {...props}
    />
  );
}
