export { AddButton, RoomForAddButton } from './ui/AddButton';
