export { CommentScreen as default } from '@/features/issued/comments/CommentScreen';
