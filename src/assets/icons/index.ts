import add from './add.svg';
import alert from './alert.svg';
import back from './back.svg';
import backspace from './backspace.svg';
import bell from './bell.svg';
import calendar from './calendar.svg';
import camera from './camera.svg';
import chart from './chart.svg';
import check from './check.svg';
import chevronDown from './chevronDown.svg';
import chevronRight from './chevronRight.svg';
import clock from './clock.svg';
import close from './close.svg';
import coins from './coins.svg';
import contacts from './contacts.svg';
import copy from './copy.svg';
import currency from './currency.svg';
import document from './document.svg';
import edit from './edit.svg';
import eye from './eye.svg';
import eyeOff from './eyeOff.svg';
import fingerprint from './fingerprint.svg';
import globe from './globe.svg';
import info from './info.svg';
import key from './key.svg';
import link from './link.svg';
import list from './list.svg';
import lock from './lock.svg';
import merge from './merge.svg';
import more from './more.svg';
import node from './node.svg';
import offline from './offline.svg';
import receive from './receive.svg';
import refresh from './refresh.svg';
import scan from './scan.svg';
import search from './search.svg';
import send from './send.svg';
import sent from './sent.svg';
import settings from './settings.svg';
import share from './share.svg';
import shield from './shield.svg';
import snow from './snow.svg';
import split from './split.svg';
import swap from './swap.svg';
import theme from './theme.svg';
import tor from './tor.svg';
import transfer from './transfer.svg';
import trash from './trash.svg';
import undo from './undo.svg';
import wallet from './wallet.svg';

export const ICONS = {
  add,
  alert,
  back,
  backspace,
  bell,
  calendar,
  camera,
  chart,
  check,
  chevronDown,
  chevronRight,
  clock,
  close,
  coins,
  contacts,
  copy,
  currency,
  document,
  edit,
  eye,
  eyeOff,
  fingerprint,
  globe,
  info,
  key,
  link,
  list,
  lock,
  merge,
  more,
  node,
  offline,
  receive,
  refresh,
  scan,
  search,
  send,
  sent,
  settings,
  share,
  shield,
  snow,
  split,
  swap,
  theme,
  tor,
  transfer,
  trash,
  undo,
  wallet,
};

export type IconName = keyof typeof ICONS;
