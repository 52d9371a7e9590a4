export { RetentionScreen as default } from '@/screens/settings/ruleScreens';
