export { GamesScreen as default } from '../../../components/games/hub/GamesScreen';
