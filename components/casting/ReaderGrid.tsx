import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Guest } from '../../types/records';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Row, type RowProps } from '../ui/Row';

/** A longer list is alphabetical, like a class register. */
const MAX_UNSORTED_COUNT = 8;
/** A longer name would break mid-word in half of a phone's width. */
const MAX_HALF_WIDTH_NAME_LENGTH = 11;

interface ReaderOptionProps extends RowProps {
  isSelected?: boolean;
}

/** A bordered row with a check mark on its corner when selected. */
export function ReaderOption({ isSelected, role = 'button', ...rowProps }: ReaderOptionProps): ReactElement {
  const stateProps =
    role === 'checkbox' ? { 'aria-checked': isSelected } : { accessibilityState: { selected: isSelected } };
  const checkMark = (
    <View style={styles.checkMark}>
      <Icon name="checkmark" size={14} color={colors.onAccent} />
    </View>
  );
  return (
    <Row
      role={role}
      allowRepeat={role === 'checkbox'}
      trailing={isSelected ? checkMark : null}
      {...stateProps}
      {...rowProps}
      style={[styles.option, isSelected && styles.selected]}
    />
  );
}

interface ReaderGridProps<Person> {
  people: readonly Person[];
  maxCount?: number;
  getOptionProps: (person: Person) => Omit<ReaderOptionProps, 'title'>;
}

/** One control per person, named by the person's name alone. */
export function ReaderGrid<Person extends Guest>({
  people,
  maxCount,
  getOptionProps,
}: ReaderGridProps<Person>): ReactElement {
  const { isLargeText, isTwoPane } = useLayout();
  const hasLongName = people.some(({ name }) => name.length > MAX_HALF_WIDTH_NAME_LENGTH);
  const width = isLargeText || (hasLongName && !isTwoPane) ? '100%' : '50%';
  const orderedPeople =
    people.length > MAX_UNSORTED_COUNT
      ? [...people].sort((first, second) => first.name.localeCompare(second.name))
      : people;
  return (
    <View style={styles.grid}>
      {orderedPeople.slice(0, maxCount).map((person) => (
        <View key={person.id} style={[styles.cell, { width }]}>
          <ReaderOption
            title={person.name}
            leading={<Avatar member={person} size={36} />}
            {...getOptionProps(person)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.ink },
  checkMark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.ink,
  },
});
