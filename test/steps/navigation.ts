import { fireEvent, screen } from '@testing-library/react-native';

/** Reports that the system's back gesture closed the visible page. */
export async function goBack() {
  const [heading] = screen.getAllByRole('heading');
  await fireEvent(heading, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}
