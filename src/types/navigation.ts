import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

export type CustomerTabParams = {
  Shops: undefined;
  Orders: undefined;
  Bonus: undefined;
  ProfileTab: undefined;
};

export type StaffTabParams = {
  QueueTab: undefined;
  MenuTab: undefined;
};

export type OperatorTabParams = {
  Towns: undefined;
  Branches: undefined;
  Rewards: undefined;
  Recommendations: undefined;
};

interface BranchParams {
  branchId: string;
}

/** Repeats the API's type, because this layer may not import `api`. */
interface PaymentApproval {
  id: string;
  approvalUrl: string;
  returnUrl: string;
  cancelUrl: string;
}

type OnboardingParams = {
  Welcome: undefined;
  LoadingProfile: undefined;
  FirstTown: undefined;
};

type AccountParams = {
  SignIn: undefined;
  TownPicker: undefined;
  Profile: undefined;
  Addresses: undefined;
  /** Without `addressId`, the form creates an address. */
  AddressForm: { addressId?: string };
};

type ShoppingParams = {
  CustomerTabs: NavigatorScreenParams<CustomerTabParams> | undefined;
  BranchMap: undefined;
  Recommend: { shopName?: string };
  Menu: BranchParams;
  MenuSearch: { branch: { id: string; name: string } };
  /** With `lineKey`, it edits that cart line. */
  Configurator: BranchParams & { lineKey?: string };
};

type CheckoutParams = {
  /** `missingNames` lists the lines that a reorder had to leave out. */
  Cart: { missingNames: string[] } | undefined;
  Payment: { orderId: string; approval: PaymentApproval; totalCents: number };
  OrderDetail: { orderId: string };
};

type CounterParams = {
  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
  Queue: BranchParams;
  QueueSearch: BranchParams;
  ProductionList: BranchParams;
  /** With `orderId`, it offers to hand that order over without its code. */
  Handover: BranchParams & { orderId?: string };
  BranchControls: BranchParams;
  OrderLimits: BranchParams;
  OpeningHours: BranchParams;
  /** Without `date`, the form adds hours overrides. */
  HoursOverride: BranchParams & { date?: string };
  AffectedOrders: BranchParams;
};

/** Without the id of its record, a form creates one. */
type MenuAdminParams = {
  MenuAdmin: BranchParams & { branchName: string };
  CategoryForm: BranchParams & { categoryId?: string };
  ItemForm: BranchParams & {
    itemId?: string;
    categoryId?: string;
    isConfigurable?: boolean;
  };
  ComponentGroupForm: BranchParams & { groupId?: string };
  ComponentForm: BranchParams & { componentId?: string; groupId?: string };
  MenuSort: BranchParams & {
    kind: 'categories' | 'items' | 'component_groups' | 'components';
    parentId?: string;
  };
};

type OperatorParams = {
  OperatorTabs: NavigatorScreenParams<OperatorTabParams> | undefined;
  TownForm: { townId?: string };
  ShopForm: { shopId?: string };
  BranchForm: { branchId?: string };
  BranchDetail: BranchParams;
  CopyMenu: BranchParams & { branchName: string };
  /** Without `branchId`, it lists the operators. */
  Team: { branchId?: string; branchName?: string };
  RewardForm: { rewardId?: string };
  /** `filter` selects the list that holds the recommendation. */
  RecommendationForm: {
    recommendationId?: string;
    filter: { status?: 'new' | 'contacted' | 'closed'; search: string };
  };
  Support: undefined;
  OrderHistory: { orderId: string };
  Settlement: undefined;
};

/** All screens of the stack. Each role registers the ones that it can reach. */
export type StackParams = OnboardingParams &
  AccountParams &
  ShoppingParams &
  CheckoutParams &
  CounterParams &
  MenuAdminParams &
  OperatorParams;

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
