import app from './app';
import avatar from './avatar';
import catalog from './catalog';
import chat from './chat';
import common from './common';
import community from './community';
import legal from './legal';
import moderation from './moderation';
import notifications from './notifications';
import onboarding from './onboarding';
import profile from './profile';
import relationships from './relationships';
import safety from './safety';
import search from './search';
import settings from './settings';
import shop from './shop';
import verification from './verification';

export default {
  app,
  avatar,
  catalog,
  chat,
  common,
  community,
  legal,
  moderation,
  notifications,
  onboarding,
  profile,
  relationships,
  safety,
  search,
  settings,
  shop,
  verification,
};
