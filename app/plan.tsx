export { HandoffScreen as default } from '@/components/align/HandoffScreen';
