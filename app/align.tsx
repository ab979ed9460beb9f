export { AlignScreen as default } from '@/components/align/AlignScreen';
