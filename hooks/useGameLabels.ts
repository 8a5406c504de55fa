import { useTranslation } from 'react-i18next';
import { QUIZ_TEAMS } from '../constants/gameTheme';
import type { TeamGameResult } from '../types/games';
import type { GameType, Member } from '../types/records';
import { useMemberLabel } from './useMemberLabel';
import { useNameList } from './useNameList';

export interface TeamLabel {
  /** A quiz team's name, or else the names of its members. */
  name: string;
  /** An archived member's name ends in "(former)". */
  members: Member[];
  /** The quiz team's emblem, or else its members' avatars. */
  avatars: readonly Pick<Member, 'avatar' | 'color'>[];
}

export interface ResultLabel {
  headline: string;
  teams: (TeamLabel & { score: number; isWinner: boolean })[];
}

interface GameLabelers {
  labelTeam: (gameType: GameType, memberIds: readonly string[], teamIndex: number) => TeamLabel;
  /** Sorts the teams by descending score. */
  labelResult: (result: TeamGameResult) => ResultLabel;
}

/** `familyMembers` must include the archived ones. */
export function useGameLabels(familyMembers: readonly Member[]): GameLabelers {
  const { t } = useTranslation('games');
  const formatMemberLabel = useMemberLabel();
  const { formatNames } = useNameList();

  function labelTeam(gameType: GameType, memberIds: readonly string[], teamIndex: number): TeamLabel {
    const members = familyMembers
      .filter(({ id }) => memberIds.includes(id))
      .map((member) => ({ ...member, name: formatMemberLabel(member) }));
    if (gameType !== 'jeopardy') return { name: formatNames(members), members, avatars: members };
    const emblem = QUIZ_TEAMS[teamIndex % QUIZ_TEAMS.length];
    return { name: t(`teamNames.${emblem.avatar}`), members, avatars: [emblem] };
  }

  function formatHeadline(gameType: GameType, teams: ResultLabel['teams']): string {
    const winners = teams.filter(({ isWinner }) => isWinner);
    const names = formatNames(winners);
    if (winners.length === 0) return t('victory.nobody');
    if (gameType === 'jeopardy') return t('victory.team', { names });
    if (teams.length === 1) return t('victory.together', { names, count: teams[0].members.length });
    if (winners.length === teams.length) return t('victory.everyone');
    return t(winners.length === 1 ? 'victory.player' : 'victory.players', { names });
  }

  function labelResult({ gameType, teams: teamResults }: TeamGameResult): ResultLabel {
    const teams = teamResults
      .map(({ memberIds, score, isWinner }, index) => ({ ...labelTeam(gameType, memberIds, index), score, isWinner }))
      .sort((first, second) => second.score - first.score);
    return { headline: formatHeadline(gameType, teams), teams };
  }

  return { labelTeam, labelResult };
}
