import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { RowGroup } from './Card';

const COLLAPSED_ROW_COUNT = 8;

/** A `RowGroup` that shows the first rows of a long list, with a button for the rest. */
export function CollapsibleRowGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The button takes the space of a row, so hiding one or two saves nothing.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 2;
  return (
    <RowGroup>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('showAll', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
