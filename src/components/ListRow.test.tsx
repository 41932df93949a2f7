import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import ListRow from './ListRow';

jest.mock('../hooks/useIsLargeText');

test.each([false, true])(
  'the value and status appear once when large text is %s',
  isLargeText => {
    jest.mocked(useIsLargeText).mockReturnValue(isLargeText);

    render(
      <ListRow label="Device" value="iPhone" status={<Text>Active</Text>} />,
    );

    expect(screen.getAllByText(/iPhone|Active/)).toHaveLength(2);
  },
);
