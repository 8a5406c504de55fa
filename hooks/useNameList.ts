import { useTranslation } from 'react-i18next';

const MAX_LISTED_NAMES = 4;

interface ListFormatters {
  formatList: (items: readonly string[]) => string;
  /** Abbreviates a long list: "Agnes, Clara, Cyril and 27 others". */
  formatNames: (people: readonly { name: string }[]) => string;
}

/** Hermes has no `Intl.ListFormat`. */
export function useNameList(): ListFormatters {
  const { t } = useTranslation('casting');

  function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return t('names.pair', { first: items.slice(0, -1).join(', '), last: items[items.length - 1] });
  }

  function formatNames(people: readonly { name: string }[]): string {
    const names = people.map(({ name }) => name);
    if (names.length <= MAX_LISTED_NAMES) return formatList(names);
    const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
    return formatList([...listedNames, t('names.others', { count: names.length - listedNames.length })]);
  }

  return { formatList, formatNames };
}
