import { backup } from './en/backup';
import { capture } from './en/capture';
import { card } from './en/card';
import { common } from './en/common';
import { home } from './en/home';
import { library } from './en/library';
import { lock } from './en/lock';
import { organize } from './en/organize';
import { photos } from './en/photos';
import { receipt } from './en/receipt';
import { redact } from './en/redact';
import { review } from './en/review';
import { scan } from './en/scan';
import { settings } from './en/settings';
import { share } from './en/share';
import { subscription } from './en/subscription';
import { watermarks } from './en/watermarks';

/** All user-facing wording. A message with parameters is a function. */
export const messages = {
  backup,
  capture,
  card,
  common,
  home,
  library,
  lock,
  organize,
  photos,
  receipt,
  redact,
  review,
  scan,
  settings,
  share,
  subscription,
  watermarks,
};
