export { PathProfileScreen as default } from '@/components/profile/PathProfileScreen';
