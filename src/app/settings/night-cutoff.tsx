export { NightCutoffScreen as default } from '@/screens/settings/ruleScreens';
