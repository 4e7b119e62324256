import { screen, waitFor } from '@testing-library/react-native';

export const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** A label with the figure that is read out beside it. */
export const seeFact = (label, value) =>
  waitFor(() => {
    let line = screen.getByText(label).parent;
    while (!(line.type === 'View' && line.props.accessible)) line = line.parent;
    expect(line).toHaveTextContent(`${label}${value}`);
  });
