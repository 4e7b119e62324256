import { Text } from '../Text';

export const ChartTitle = ({ title }: { title: string }) => (
  <Text role="heading" weight="medium" className="mb-1">
    {title}
  </Text>
);
