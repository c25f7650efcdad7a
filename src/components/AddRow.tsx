import { Row } from './Row';

/** The last row of a Group whose rows the user can add to. */
export function AddRow(props: { title: string; onPress(): void }) {
  return <Row {...props} icon="plus" color="accentText" trailing={null} />;
}
