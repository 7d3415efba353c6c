import { Icon } from '@/components/icon';

export function CheckMark({ isChecked, size }: { isChecked: boolean; size: number }) {
  return isChecked ? (
    <Icon name="checkbox-marked" size={size} color="control" />
  ) : (
    <Icon name="checkbox-blank-outline" size={size} color="secondaryText" />
  );
}
