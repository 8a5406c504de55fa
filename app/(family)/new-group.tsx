export { NewGroupScreen as default } from '../../components/family/NewGroupScreen';
