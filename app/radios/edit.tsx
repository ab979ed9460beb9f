export { RadioEditorScreen as default } from '@/components/radios/RadioEditorScreen';
