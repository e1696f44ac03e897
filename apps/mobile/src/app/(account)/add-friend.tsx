export { AddFriendScreen as default } from '@/features/friends/AddFriendScreen';
