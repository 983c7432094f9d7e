import { addresses } from './addresses';
import { auth } from './auth';
import { bonus } from './bonus';
import { branchControls } from './branchControls';
import { cart } from './cart';
import { common } from './common';
import { configurator } from './configurator';
import { errors } from './errors';
import { food } from './food';
import { forms } from './forms';
import { handover } from './handover';
import { menu } from './menu';
import { menuAdmin } from './menuAdmin';
import { operator } from './operator';
import { orders } from './orders';
import { payment } from './payment';
import { profile } from './profile';
import { queue } from './queue';
import { settlement } from './settlement';
import { shops } from './shops';
import { support } from './support';

export const en = {
  addresses,
  auth,
  bonus,
  branchControls,
  cart,
  common,
  configurator,
  errors,
  food,
  forms,
  handover,
  menu,
  menuAdmin,
  operator,
  orders,
  payment,
  profile,
  queue,
  settlement,
  shops,
  support,
};
