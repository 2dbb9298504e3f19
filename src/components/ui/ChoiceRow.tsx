import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

/** A row that is a checkbox or a radio button. Its indicator leads, unless `leading` is given. */
export function ChoiceRow({ isChecked, leading, trailing, ...props }: ChoiceRowProps) {
  const indicator = <CheckCircle isChecked={isChecked} />;
  return (
    <ListRow
      aria-checked={isChecked}
      leading={leading ?? indicator}
      trailing={leading ? indicator : trailing}
      {...props}
    />
  );
}
