import type { Person } from '../../sync/effects';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

interface Props {
  person: Person;
  label: string;
  spokenLabel: string;
  onPress: () => void;
}

/** Someone who is shut out, with the button that lets them in again. */
export function PersonRow({ person: { name, color }, ...button }: Props) {
  return (
    <Row
      title={name}
      leading={<Avatar name={name} color={color} />}
      trailing={<Button small tone="quiet" {...button} />}
    />
  );
}
