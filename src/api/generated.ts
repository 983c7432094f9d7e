import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    openEventStream: build.query<
      OpenEventStreamApiResponse,
      OpenEventStreamApiArg
    >({
      query: () => ({ url: `/events` }),
    }),
    createSession: build.mutation<
      CreateSessionApiResponse,
      CreateSessionApiArg
    >({
      query: queryArg => ({
        url: `/auth/session`,
        method: 'POST',
        body: queryArg.newSession,
      }),
    }),
    renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>({
      query: () => ({ url: `/auth/session`, method: 'PUT' }),
    }),
    deleteSession: build.mutation<
      DeleteSessionApiResponse,
      DeleteSessionApiArg
    >({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/profile` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: queryArg => ({
        url: `/profile`,
        method: 'PATCH',
        body: queryArg.profilePatch,
      }),
    }),
    deleteProfile: build.mutation<
      DeleteProfileApiResponse,
      DeleteProfileApiArg
    >({
      query: () => ({ url: `/profile`, method: 'DELETE' }),
    }),
    exportProfile: build.mutation<
      ExportProfileApiResponse,
      ExportProfileApiArg
    >({
      query: () => ({ url: `/profile/export`, method: 'POST' }),
    }),
    acceptInvitation: build.mutation<
      AcceptInvitationApiResponse,
      AcceptInvitationApiArg
    >({
      query: queryArg => ({
        url: `/profile/invitation`,
        method: 'POST',
        body: queryArg.codeEntry,
      }),
    }),
    listFavorites: build.query<ListFavoritesApiResponse, ListFavoritesApiArg>({
      query: () => ({ url: `/favorites` }),
    }),
    addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
      query: queryArg => ({ url: `/favorites/${queryArg.id}`, method: 'PUT' }),
    }),
    removeFavorite: build.mutation<
      RemoveFavoriteApiResponse,
      RemoveFavoriteApiArg
    >({
      query: queryArg => ({
        url: `/favorites/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
      query: () => ({ url: `/addresses` }),
    }),
    createAddress: build.mutation<
      CreateAddressApiResponse,
      CreateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses`,
        method: 'POST',
        body: queryArg.newAddress,
      }),
    }),
    updateAddress: build.mutation<
      UpdateAddressApiResponse,
      UpdateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.addressPatch,
      }),
    }),
    deleteAddress: build.mutation<
      DeleteAddressApiResponse,
      DeleteAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({
        url: `/members`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({ url: `/members/${queryArg.id}`, method: 'DELETE' }),
    }),
    listInvitations: build.query<
      ListInvitationsApiResponse,
      ListInvitationsApiArg
    >({
      query: queryArg => ({
        url: `/invitations`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    createInvitation: build.mutation<
      CreateInvitationApiResponse,
      CreateInvitationApiArg
    >({
      query: queryArg => ({
        url: `/invitations`,
        method: 'POST',
        body: queryArg.newInvitation,
      }),
    }),
    revokeInvitation: build.mutation<
      RevokeInvitationApiResponse,
      RevokeInvitationApiArg
    >({
      query: queryArg => ({
        url: `/invitations/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listRecommendations: build.query<
      ListRecommendationsApiResponse,
      ListRecommendationsApiArg
    >({
      query: queryArg => ({
        url: `/recommendations`,
        params: {
          status: queryArg.status,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createRecommendation: build.mutation<
      CreateRecommendationApiResponse,
      CreateRecommendationApiArg
    >({
      query: queryArg => ({
        url: `/recommendations`,
        method: 'POST',
        body: queryArg.newRecommendation,
      }),
    }),
    updateRecommendation: build.mutation<
      UpdateRecommendationApiResponse,
      UpdateRecommendationApiArg
    >({
      query: queryArg => ({
        url: `/recommendations/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.recommendationPatch,
      }),
    }),
    deleteRecommendation: build.mutation<
      DeleteRecommendationApiResponse,
      DeleteRecommendationApiArg
    >({
      query: queryArg => ({
        url: `/recommendations/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listTowns: build.query<ListTownsApiResponse, ListTownsApiArg>({
      query: () => ({ url: `/towns` }),
    }),
    createTown: build.mutation<CreateTownApiResponse, CreateTownApiArg>({
      query: queryArg => ({
        url: `/towns`,
        method: 'POST',
        body: queryArg.newTown,
      }),
    }),
    updateTown: build.mutation<UpdateTownApiResponse, UpdateTownApiArg>({
      query: queryArg => ({
        url: `/towns/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.townPatch,
      }),
    }),
    deleteTown: build.mutation<DeleteTownApiResponse, DeleteTownApiArg>({
      query: queryArg => ({ url: `/towns/${queryArg.id}`, method: 'DELETE' }),
    }),
    listAllTowns: build.query<ListAllTownsApiResponse, ListAllTownsApiArg>({
      query: () => ({ url: `/operator/towns` }),
    }),
    listShops: build.query<ListShopsApiResponse, ListShopsApiArg>({
      query: () => ({ url: `/shops` }),
    }),
    createShop: build.mutation<CreateShopApiResponse, CreateShopApiArg>({
      query: queryArg => ({
        url: `/shops`,
        method: 'POST',
        body: queryArg.newShop,
      }),
    }),
    updateShop: build.mutation<UpdateShopApiResponse, UpdateShopApiArg>({
      query: queryArg => ({
        url: `/shops/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.shopPatch,
      }),
    }),
    deleteShop: build.mutation<DeleteShopApiResponse, DeleteShopApiArg>({
      query: queryArg => ({ url: `/shops/${queryArg.id}`, method: 'DELETE' }),
    }),
    listBranches: build.query<ListBranchesApiResponse, ListBranchesApiArg>({
      query: queryArg => ({
        url: `/branches`,
        params: {
          townId: queryArg.townId,
        },
      }),
    }),
    createBranch: build.mutation<CreateBranchApiResponse, CreateBranchApiArg>({
      query: queryArg => ({
        url: `/branches`,
        method: 'POST',
        body: queryArg.newBranch,
      }),
    }),
    getBranch: build.query<GetBranchApiResponse, GetBranchApiArg>({
      query: queryArg => ({ url: `/branches/${queryArg.id}` }),
    }),
    updateBranch: build.mutation<UpdateBranchApiResponse, UpdateBranchApiArg>({
      query: queryArg => ({
        url: `/branches/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.branchPatch,
      }),
    }),
    deleteBranch: build.mutation<DeleteBranchApiResponse, DeleteBranchApiArg>({
      query: queryArg => ({
        url: `/branches/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listAllBranches: build.query<
      ListAllBranchesApiResponse,
      ListAllBranchesApiArg
    >({
      query: () => ({ url: `/operator/branches` }),
    }),
    getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
      query: queryArg => ({ url: `/branches/${queryArg.id}/menu` }),
    }),
    sortMenu: build.mutation<SortMenuApiResponse, SortMenuApiArg>({
      query: queryArg => ({
        url: `/branches/${queryArg.id}/menu/sort`,
        method: 'PUT',
        body: queryArg.menuSort,
      }),
    }),
    copyMenu: build.mutation<CopyMenuApiResponse, CopyMenuApiArg>({
      query: queryArg => ({
        url: `/branches/${queryArg.id}/menu/copy`,
        method: 'POST',
        body: queryArg.menuCopy,
      }),
    }),
    createCategory: build.mutation<
      CreateCategoryApiResponse,
      CreateCategoryApiArg
    >({
      query: queryArg => ({
        url: `/categories`,
        method: 'POST',
        body: queryArg.newCategory,
      }),
    }),
    updateCategory: build.mutation<
      UpdateCategoryApiResponse,
      UpdateCategoryApiArg
    >({
      query: queryArg => ({
        url: `/categories/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.categoryPatch,
      }),
    }),
    deleteCategory: build.mutation<
      DeleteCategoryApiResponse,
      DeleteCategoryApiArg
    >({
      query: queryArg => ({
        url: `/categories/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    createItem: build.mutation<CreateItemApiResponse, CreateItemApiArg>({
      query: queryArg => ({
        url: `/items`,
        method: 'POST',
        body: queryArg.newItem,
      }),
    }),
    updateItem: build.mutation<UpdateItemApiResponse, UpdateItemApiArg>({
      query: queryArg => ({
        url: `/items/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.itemPatch,
      }),
    }),
    deleteItem: build.mutation<DeleteItemApiResponse, DeleteItemApiArg>({
      query: queryArg => ({ url: `/items/${queryArg.id}`, method: 'DELETE' }),
    }),
    createComponentGroup: build.mutation<
      CreateComponentGroupApiResponse,
      CreateComponentGroupApiArg
    >({
      query: queryArg => ({
        url: `/component-groups`,
        method: 'POST',
        body: queryArg.newComponentGroup,
      }),
    }),
    updateComponentGroup: build.mutation<
      UpdateComponentGroupApiResponse,
      UpdateComponentGroupApiArg
    >({
      query: queryArg => ({
        url: `/component-groups/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.componentGroupPatch,
      }),
    }),
    deleteComponentGroup: build.mutation<
      DeleteComponentGroupApiResponse,
      DeleteComponentGroupApiArg
    >({
      query: queryArg => ({
        url: `/component-groups/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    createComponent: build.mutation<
      CreateComponentApiResponse,
      CreateComponentApiArg
    >({
      query: queryArg => ({
        url: `/components`,
        method: 'POST',
        body: queryArg.newComponent,
      }),
    }),
    updateComponent: build.mutation<
      UpdateComponentApiResponse,
      UpdateComponentApiArg
    >({
      query: queryArg => ({
        url: `/components/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.componentPatch,
      }),
    }),
    deleteComponent: build.mutation<
      DeleteComponentApiResponse,
      DeleteComponentApiArg
    >({
      query: queryArg => ({
        url: `/components/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
      query: queryArg => ({
        url: `/images`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: queryArg => ({
        url: `/branches/${queryArg.id}/slots`,
        params: {
          mode: queryArg.mode,
          date: queryArg.date,
          itemIds: queryArg.itemIds,
          componentIds: queryArg.componentIds,
        },
      }),
    }),
    quoteOrder: build.query<QuoteOrderApiResponse, QuoteOrderApiArg>({
      query: queryArg => ({
        url: `/orders/quote`,
        method: 'POST',
        body: queryArg.quoteRequest,
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        params: {
          scope: queryArg.scope,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: queryArg => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.newOrder,
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({ url: `/orders/${queryArg.id}` }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/cancel`,
        method: 'POST',
      }),
    }),
    createPayment: build.mutation<
      CreatePaymentApiResponse,
      CreatePaymentApiArg
    >({
      query: queryArg => ({
        url: `/payments/paypal`,
        method: 'POST',
        body: queryArg.newPayment,
      }),
    }),
    capturePayment: build.mutation<
      CapturePaymentApiResponse,
      CapturePaymentApiArg
    >({
      query: queryArg => ({
        url: `/payments/${queryArg.id}/capture`,
        method: 'POST',
      }),
    }),
    getQueue: build.query<GetQueueApiResponse, GetQueueApiArg>({
      query: queryArg => ({ url: `/branches/${queryArg.id}/queue` }),
    }),
    searchBranchOrders: build.query<
      SearchBranchOrdersApiResponse,
      SearchBranchOrdersApiArg
    >({
      query: queryArg => ({
        url: `/branches/${queryArg.id}/orders`,
        params: {
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listAffectedOrders: build.query<
      ListAffectedOrdersApiResponse,
      ListAffectedOrdersApiArg
    >({
      query: queryArg => ({ url: `/branches/${queryArg.id}/affected-orders` }),
    }),
    getProductionList: build.query<
      GetProductionListApiResponse,
      GetProductionListApiArg
    >({
      query: queryArg => ({
        url: `/branches/${queryArg.id}/production`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    acceptOrder: build.mutation<AcceptOrderApiResponse, AcceptOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/accept`,
        method: 'POST',
      }),
    }),
    markOrderReady: build.mutation<
      MarkOrderReadyApiResponse,
      MarkOrderReadyApiArg
    >({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/ready`,
        method: 'POST',
      }),
    }),
    collectOrder: build.mutation<CollectOrderApiResponse, CollectOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/collect`,
        method: 'POST',
      }),
    }),
    dispatchOrder: build.mutation<
      DispatchOrderApiResponse,
      DispatchOrderApiArg
    >({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/dispatch`,
        method: 'POST',
      }),
    }),
    markOrderDelivered: build.mutation<
      MarkOrderDeliveredApiResponse,
      MarkOrderDeliveredApiArg
    >({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/deliver`,
        method: 'POST',
      }),
    }),
    markOrderNotCollected: build.mutation<
      MarkOrderNotCollectedApiResponse,
      MarkOrderNotCollectedApiArg
    >({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/not-collected`,
        method: 'POST',
      }),
    }),
    rejectOrder: build.mutation<RejectOrderApiResponse, RejectOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/reject`,
        method: 'POST',
        body: queryArg.refundRequest,
      }),
    }),
    refundOrderLine: build.mutation<
      RefundOrderLineApiResponse,
      RefundOrderLineApiArg
    >({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/line-refunds`,
        method: 'POST',
        body: queryArg.newLineRefund,
      }),
    }),
    handOverOrder: build.mutation<
      HandOverOrderApiResponse,
      HandOverOrderApiArg
    >({
      query: queryArg => ({
        url: `/handover`,
        method: 'POST',
        body: queryArg.handoverRequest,
      }),
    }),
    searchOrders: build.query<SearchOrdersApiResponse, SearchOrdersApiArg>({
      query: queryArg => ({
        url: `/operator/orders`,
        params: {
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getOrderHistory: build.query<
      GetOrderHistoryApiResponse,
      GetOrderHistoryApiArg
    >({
      query: queryArg => ({ url: `/operator/orders/${queryArg.id}` }),
    }),
    refundOrder: build.mutation<RefundOrderApiResponse, RefundOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${queryArg.id}/refund`,
        method: 'POST',
        body: queryArg.refundRequest,
      }),
    }),
    listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>({
      query: queryArg => ({
        url: `/operator/incidents`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getSettlement: build.query<GetSettlementApiResponse, GetSettlementApiArg>({
      query: queryArg => ({
        url: `/settlement`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    mailSettlement: build.mutation<
      MailSettlementApiResponse,
      MailSettlementApiArg
    >({
      query: queryArg => ({
        url: `/settlement/mail`,
        method: 'POST',
        body: queryArg.settlementMailRequest,
      }),
    }),
    listRewards: build.query<ListRewardsApiResponse, ListRewardsApiArg>({
      query: () => ({ url: `/rewards` }),
    }),
    createReward: build.mutation<CreateRewardApiResponse, CreateRewardApiArg>({
      query: queryArg => ({
        url: `/rewards`,
        method: 'POST',
        body: queryArg.newReward,
      }),
    }),
    updateReward: build.mutation<UpdateRewardApiResponse, UpdateRewardApiArg>({
      query: queryArg => ({
        url: `/rewards/${queryArg.id}`,
        method: 'PATCH',
        body: queryArg.rewardPatch,
      }),
    }),
    deleteReward: build.mutation<DeleteRewardApiResponse, DeleteRewardApiArg>({
      query: queryArg => ({ url: `/rewards/${queryArg.id}`, method: 'DELETE' }),
    }),
    listAllRewards: build.query<
      ListAllRewardsApiResponse,
      ListAllRewardsApiArg
    >({
      query: () => ({ url: `/operator/rewards` }),
    }),
    listVouchers: build.query<ListVouchersApiResponse, ListVouchersApiArg>({
      query: () => ({ url: `/redemptions` }),
    }),
    redeemReward: build.mutation<RedeemRewardApiResponse, RedeemRewardApiArg>({
      query: queryArg => ({
        url: `/redemptions`,
        method: 'POST',
        body: queryArg.newRedemption,
      }),
    }),
    listPointEntries: build.query<
      ListPointEntriesApiResponse,
      ListPointEntriesApiArg
    >({
      query: queryArg => ({
        url: `/point-entries`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    checkVoucher: build.mutation<CheckVoucherApiResponse, CheckVoucherApiArg>({
      query: queryArg => ({
        url: `/vouchers/check`,
        method: 'POST',
        body: queryArg.codeEntry,
      }),
    }),
    markVoucherUsed: build.mutation<
      MarkVoucherUsedApiResponse,
      MarkVoucherUsedApiArg
    >({
      query: queryArg => ({
        url: `/vouchers/use`,
        method: 'POST',
        body: queryArg.voucherUse,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetConfigApiResponse = /** status 200 OK */ Config;
export type GetConfigApiArg = void;
export type OpenEventStreamApiResponse = unknown;
export type OpenEventStreamApiArg = void;
export type CreateSessionApiResponse = /** status 201 Created */ Session;
export type CreateSessionApiArg = {
  newSession: NewSession;
};
export type RenewSessionApiResponse = /** status 200 OK */ Session;
export type RenewSessionApiArg = void;
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ Profile;
export type UpdateProfileApiArg = {
  profilePatch: ProfilePatch;
};
export type DeleteProfileApiResponse = unknown;
export type DeleteProfileApiArg = void;
export type ExportProfileApiResponse = unknown;
export type ExportProfileApiArg = void;
export type AcceptInvitationApiResponse = /** status 200 OK */ Profile;
export type AcceptInvitationApiArg = {
  codeEntry: CodeEntry;
};
export type ListFavoritesApiResponse = /** status 200 OK */ BranchList;
export type ListFavoritesApiArg = void;
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = {
  id: Id;
};
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = {
  id: Id;
};
export type ListAddressesApiResponse = /** status 200 OK */ AddressList;
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse = /** status 201 Created */ Address;
export type CreateAddressApiArg = {
  newAddress: NewAddress;
};
export type UpdateAddressApiResponse = /** status 200 OK */ Address;
export type UpdateAddressApiArg = {
  id: Id;
  addressPatch: AddressPatch;
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  id: Id;
};
export type ListMembersApiResponse = /** status 200 OK */ MemberList;
export type ListMembersApiArg = {
  branchId?: Id;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: Id;
};
export type ListInvitationsApiResponse = /** status 200 OK */ InvitationList;
export type ListInvitationsApiArg = {
  branchId?: Id;
};
export type CreateInvitationApiResponse = /** status 201 Created */ Invitation;
export type CreateInvitationApiArg = {
  newInvitation: NewInvitation;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: Id;
};
export type ListRecommendationsApiResponse =
  /** status 200 OK */ RecommendationList;
export type ListRecommendationsApiArg = {
  status?: RecommendationStatus;
  search?: string;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CreateRecommendationApiResponse =
  /** status 201 Created */ Recommendation;
export type CreateRecommendationApiArg = {
  newRecommendation: NewRecommendation;
};
export type UpdateRecommendationApiResponse =
  /** status 200 OK */ Recommendation;
export type UpdateRecommendationApiArg = {
  id: Id;
  recommendationPatch: RecommendationPatch;
};
export type DeleteRecommendationApiResponse = unknown;
export type DeleteRecommendationApiArg = {
  id: Id;
};
export type ListTownsApiResponse = /** status 200 OK */ TownList;
export type ListTownsApiArg = void;
export type CreateTownApiResponse = /** status 201 Created */ Town;
export type CreateTownApiArg = {
  newTown: NewTown;
};
export type UpdateTownApiResponse = /** status 200 OK */ Town;
export type UpdateTownApiArg = {
  id: Id;
  townPatch: TownPatch;
};
export type DeleteTownApiResponse = /** status 200 OK */ Deletion;
export type DeleteTownApiArg = {
  id: Id;
};
export type ListAllTownsApiResponse = /** status 200 OK */ TownList;
export type ListAllTownsApiArg = void;
export type ListShopsApiResponse = /** status 200 OK */ ShopList;
export type ListShopsApiArg = void;
export type CreateShopApiResponse = /** status 201 Created */ Shop;
export type CreateShopApiArg = {
  newShop: NewShop;
};
export type UpdateShopApiResponse = /** status 200 OK */ Shop;
export type UpdateShopApiArg = {
  id: Id;
  shopPatch: ShopPatch;
};
export type DeleteShopApiResponse = /** status 200 OK */ Deletion;
export type DeleteShopApiArg = {
  id: Id;
};
export type ListBranchesApiResponse = /** status 200 OK */ BranchList;
export type ListBranchesApiArg = {
  townId: Id;
};
export type CreateBranchApiResponse = /** status 201 Created */ Branch;
export type CreateBranchApiArg = {
  newBranch: NewBranch;
};
export type GetBranchApiResponse = /** status 200 OK */ Branch;
export type GetBranchApiArg = {
  id: Id;
};
export type UpdateBranchApiResponse = /** status 200 OK */ Branch;
export type UpdateBranchApiArg = {
  id: Id;
  branchPatch: BranchPatch;
};
export type DeleteBranchApiResponse = /** status 200 OK */ Deletion;
export type DeleteBranchApiArg = {
  id: Id;
};
export type ListAllBranchesApiResponse =
  /** status 200 OK */ BranchOverviewList;
export type ListAllBranchesApiArg = void;
export type GetMenuApiResponse = /** status 200 OK */ Menu;
export type GetMenuApiArg = {
  id: Id;
};
export type SortMenuApiResponse = unknown;
export type SortMenuApiArg = {
  id: Id;
  menuSort: MenuSort;
};
export type CopyMenuApiResponse = unknown;
export type CopyMenuApiArg = {
  id: Id;
  menuCopy: MenuCopy;
};
export type CreateCategoryApiResponse = /** status 201 Created */ Category;
export type CreateCategoryApiArg = {
  newCategory: NewCategory;
};
export type UpdateCategoryApiResponse = /** status 200 OK */ Category;
export type UpdateCategoryApiArg = {
  id: Id;
  categoryPatch: CategoryPatch;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  id: Id;
};
export type CreateItemApiResponse = /** status 201 Created */ Item;
export type CreateItemApiArg = {
  newItem: NewItem;
};
export type UpdateItemApiResponse = /** status 200 OK */ Item;
export type UpdateItemApiArg = {
  id: Id;
  itemPatch: ItemPatch;
};
export type DeleteItemApiResponse = unknown;
export type DeleteItemApiArg = {
  id: Id;
};
export type CreateComponentGroupApiResponse =
  /** status 201 Created */ ComponentGroup;
export type CreateComponentGroupApiArg = {
  newComponentGroup: NewComponentGroup;
};
export type UpdateComponentGroupApiResponse =
  /** status 200 OK */ ComponentGroup;
export type UpdateComponentGroupApiArg = {
  id: Id;
  componentGroupPatch: ComponentGroupPatch;
};
export type DeleteComponentGroupApiResponse = unknown;
export type DeleteComponentGroupApiArg = {
  id: Id;
};
export type CreateComponentApiResponse = /** status 201 Created */ Component;
export type CreateComponentApiArg = {
  newComponent: NewComponent;
};
export type UpdateComponentApiResponse = /** status 200 OK */ Component;
export type UpdateComponentApiArg = {
  id: Id;
  componentPatch: ComponentPatch;
};
export type DeleteComponentApiResponse = unknown;
export type DeleteComponentApiArg = {
  id: Id;
};
export type UploadImageApiResponse = /** status 201 Created */ UploadedImage;
export type UploadImageApiArg = {
  body: {
    file: Blob;
  };
};
export type ListSlotsApiResponse = /** status 200 OK */ SlotList;
export type ListSlotsApiArg = {
  id: Id;
  mode: OrderMode;
  date?: LocalDate;
  itemIds?: Id[];
  componentIds?: Id[];
};
export type QuoteOrderApiResponse = /** status 200 OK */ Quote;
export type QuoteOrderApiArg = {
  quoteRequest: QuoteRequest;
};
export type ListOrdersApiResponse = /** status 200 OK */ OrderList;
export type ListOrdersApiArg = {
  scope?: 'open' | 'past';
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CreateOrderApiResponse = /** status 201 Created */ Order;
export type CreateOrderApiArg = {
  newOrder: NewOrder;
};
export type GetOrderApiResponse = /** status 200 OK */ Order;
export type GetOrderApiArg = {
  id: Id;
};
export type CancelOrderApiResponse = /** status 200 OK */ Order;
export type CancelOrderApiArg = {
  id: Id;
};
export type CreatePaymentApiResponse =
  /** status 201 Created */ PaymentApproval;
export type CreatePaymentApiArg = {
  newPayment: NewPayment;
};
export type CapturePaymentApiResponse = /** status 200 OK */ Order;
export type CapturePaymentApiArg = {
  id: Id;
};
export type GetQueueApiResponse = /** status 200 OK */ StaffOrderList;
export type GetQueueApiArg = {
  id: Id;
};
export type SearchBranchOrdersApiResponse = /** status 200 OK */ StaffOrderList;
export type SearchBranchOrdersApiArg = {
  id: Id;
  search?: string;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type ListAffectedOrdersApiResponse =
  /** status 200 OK */ AffectedOrderList;
export type ListAffectedOrdersApiArg = {
  id: Id;
};
export type GetProductionListApiResponse = /** status 200 OK */ ProductionList;
export type GetProductionListApiArg = {
  id: Id;
  date: LocalDate;
};
export type AcceptOrderApiResponse = /** status 200 OK */ StaffOrder;
export type AcceptOrderApiArg = {
  id: Id;
};
export type MarkOrderReadyApiResponse = /** status 200 OK */ StaffOrder;
export type MarkOrderReadyApiArg = {
  id: Id;
};
export type CollectOrderApiResponse = /** status 200 OK */ StaffOrder;
export type CollectOrderApiArg = {
  id: Id;
};
export type DispatchOrderApiResponse = /** status 200 OK */ StaffOrder;
export type DispatchOrderApiArg = {
  id: Id;
};
export type MarkOrderDeliveredApiResponse = /** status 200 OK */ StaffOrder;
export type MarkOrderDeliveredApiArg = {
  id: Id;
};
export type MarkOrderNotCollectedApiResponse = /** status 200 OK */ StaffOrder;
export type MarkOrderNotCollectedApiArg = {
  id: Id;
};
export type RejectOrderApiResponse = /** status 200 OK */ StaffOrder;
export type RejectOrderApiArg = {
  id: Id;
  refundRequest: RefundRequest;
};
export type RefundOrderLineApiResponse = /** status 200 OK */ StaffOrder;
export type RefundOrderLineApiArg = {
  id: Id;
  newLineRefund: NewLineRefund;
};
export type HandOverOrderApiResponse = /** status 200 OK */ StaffOrder;
export type HandOverOrderApiArg = {
  handoverRequest: HandoverRequest;
};
export type SearchOrdersApiResponse = /** status 200 OK */ OrderSummaryList;
export type SearchOrdersApiArg = {
  search?: string;
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type GetOrderHistoryApiResponse = /** status 200 OK */ OrderHistory;
export type GetOrderHistoryApiArg = {
  id: Id;
};
export type RefundOrderApiResponse = /** status 200 OK */ StaffOrder;
export type RefundOrderApiArg = {
  id: Id;
  refundRequest: RefundRequest;
};
export type ListIncidentsApiResponse = /** status 200 OK */ IncidentList;
export type ListIncidentsApiArg = {
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type GetSettlementApiResponse = /** status 200 OK */ Settlement;
export type GetSettlementApiArg = {
  month: Month;
};
export type MailSettlementApiResponse = unknown;
export type MailSettlementApiArg = {
  settlementMailRequest: SettlementMailRequest;
};
export type ListRewardsApiResponse = /** status 200 OK */ RewardList;
export type ListRewardsApiArg = void;
export type CreateRewardApiResponse = /** status 201 Created */ Reward;
export type CreateRewardApiArg = {
  newReward: NewReward;
};
export type UpdateRewardApiResponse = /** status 200 OK */ Reward;
export type UpdateRewardApiArg = {
  id: Id;
  rewardPatch: RewardPatch;
};
export type DeleteRewardApiResponse = unknown;
export type DeleteRewardApiArg = {
  id: Id;
};
export type ListAllRewardsApiResponse = /** status 200 OK */ RewardList;
export type ListAllRewardsApiArg = void;
export type ListVouchersApiResponse = /** status 200 OK */ RedemptionList;
export type ListVouchersApiArg = void;
export type RedeemRewardApiResponse = /** status 201 Created */ Redemption;
export type RedeemRewardApiArg = {
  newRedemption: NewRedemption;
};
export type ListPointEntriesApiResponse = /** status 200 OK */ PointEntryList;
export type ListPointEntriesApiArg = {
  /** The previous page's `nextCursor`. */
  cursor?: string;
};
export type CheckVoucherApiResponse = /** status 200 OK */ Redemption;
export type CheckVoucherApiArg = {
  codeEntry: CodeEntry;
};
export type MarkVoucherUsedApiResponse = /** status 200 OK */ Redemption;
export type MarkVoucherUsedApiArg = {
  voucherUse: VoucherUse;
};
export type SignInProvider = {
  id: 'apple' | 'google' | 'oidc';
  name: string;
};
export type Config = {
  feeCents: number;
  signInProviders: SignInProvider[];
  legalNoticeUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportEmail: string;
};
export type ErrorCode =
  | 'validation_failed'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'body_too_large'
  | 'rate_limited'
  | 'limit_exceeded'
  | 'id_conflict'
  | 'internal_error'
  | 'service_unavailable'
  | 'sign_in_failed'
  | 'invitation_invalid'
  | 'last_operator'
  | 'profile_incomplete'
  | 'account_has_open_orders'
  | 'name_taken'
  | 'invalid_opening_hours'
  | 'invalid_pick_limits'
  | 'configurable_item_exists'
  | 'menu_not_empty'
  | 'branch_has_sales'
  | 'image_invalid'
  | 'image_too_large'
  | 'empty_order'
  | 'too_many_lines'
  | 'invalid_quantity'
  | 'note_too_long'
  | 'item_unavailable'
  | 'item_sold_out'
  | 'component_unavailable'
  | 'component_sold_out'
  | 'components_not_allowed'
  | 'duplicate_component'
  | 'too_few_components'
  | 'too_many_components'
  | 'price_changed'
  | 'branch_inactive'
  | 'branch_closed'
  | 'branch_paused'
  | 'outside_opening_hours'
  | 'not_a_slot'
  | 'pickup_too_soon'
  | 'delivery_too_soon'
  | 'item_lead_time'
  | 'too_far_ahead'
  | 'slot_full'
  | 'due_time_required'
  | 'delivery_not_offered'
  | 'address_required'
  | 'postcode_not_served'
  | 'order_expired'
  | 'payment_pending'
  | 'payment_not_approved'
  | 'payment_declined'
  | 'payment_provider_unavailable'
  | 'refund_pending'
  | 'refund_failed'
  | 'refund_exceeds_quantity'
  | 'refund_empties_order'
  | 'invalid_transition'
  | 'pickup_code_unknown'
  | 'order_not_ready'
  | 'insufficient_points'
  | 'reward_out_of_stock'
  | 'reward_unavailable'
  | 'reward_cost_changed'
  | 'voucher_unknown'
  | 'voucher_already_used';
export type Id = string;
export type Problem = {
  code: ErrorCode;
  lineIndex?: number;
  componentId?: Id;
  groupId?: Id;
};
export type Instant = string;
export type OrderMode = 'pickup' | 'delivery';
export type OrderStatus =
  | 'draft'
  | 'paid'
  | 'accepted'
  | 'ready'
  | 'out_for_delivery'
  | 'collected'
  | 'delivered'
  | 'cancelled'
  | 'refunded';
export type AddressSnapshot = {
  street: string;
  postcode: string;
  city: string;
  phone: string;
  note?: string;
};
export type OrderLineComponent = {
  componentId: Id;
  name: string;
  priceCents: number;
  illustrationKey?: string;
};
export type VatPercent = 7 | 19;
export type Allergen =
  | 'wheat'
  | 'spelt'
  | 'khorasan'
  | 'rye'
  | 'barley'
  | 'oats'
  | 'crustaceans'
  | 'eggs'
  | 'fish'
  | 'peanuts'
  | 'soy'
  | 'milk'
  | 'almonds'
  | 'hazelnuts'
  | 'walnuts'
  | 'cashews'
  | 'pecans'
  | 'brazil_nuts'
  | 'pistachios'
  | 'macadamias'
  | 'celery'
  | 'mustard'
  | 'sesame'
  | 'sulphites'
  | 'lupin'
  | 'molluscs';
export type Allergens = Allergen[];
export type Additive =
  | 'colouring'
  | 'preservative'
  | 'antioxidant'
  | 'nitrite_curing_salt'
  | 'nitrate'
  | 'flavour_enhancer'
  | 'blackened'
  | 'waxed'
  | 'phosphate'
  | 'sweetener'
  | 'phenylalanine'
  | 'laxative';
export type Additives = Additive[];
export type Diet = 'none' | 'vegetarian' | 'vegan';
export type OrderLine = {
  id: Id;
  itemId?: Id;
  name: string;
  qty: number;
  refundedQty: number;
  unitCents: number;
  components: OrderLineComponent[];
  note?: string;
  vatPercent: VatPercent;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
  imageUrl?: string;
  illustrationKey?: string;
};
export type OrderAction =
  | 'cancel'
  | 'accept'
  | 'ready'
  | 'collect'
  | 'dispatch'
  | 'deliver'
  | 'not_collected'
  | 'reject'
  | 'refund_line'
  | 'refund';
export type StaffOrder = {
  id: Id;
  branchId: Id;
  orderNumber: number;
  /** Empty after account deletion. */
  customerName: string;
  mode: OrderMode;
  status: OrderStatus;
  dueAt: Instant;
  addressSnapshot?: AddressSnapshot;
  lines: OrderLine[];
  itemsCents: number;
  feeCents: number;
  totalCents: number;
  refundedCents: number;
  isOverdue: boolean;
  isRefundPending: boolean;
  allowedActions: OrderAction[];
};
export type Redemption = {
  id: Id;
  rewardId?: Id;
  rewardName: string;
  pointCost: number;
  code: string;
  status: 'issued' | 'used';
  imageUrl?: string;
  illustrationKey?: string;
  createdAt: Instant;
  usedAt?: Instant;
  /** The branch that took the voucher. */
  branchName?: string;
};
export type ErrorDetails = {
  /** The invalid property or parameter. */
  field?: string;
  problems?: Problem[];
  /** The new total, with `price_changed`. */
  totalCents?: number;
  nextOpeningAt?: Instant;
  order?: StaffOrder;
  voucher?: Redemption;
};
export type ErrorBody = {
  code: ErrorCode;
  /** Technical English. The app shows its own text for `code`. */
  message: string;
  details?: ErrorDetails;
};
export type ServerEvent = {
  type:
    | 'ready'
    | 'heartbeat'
    | 'order_changed'
    | 'profile_changed'
    | 'order_received'
    | 'queue_changed'
    | 'menu_changed'
    | 'branch_changed';
  branchId?: Id;
  orderId?: Id;
  orderNumber?: number;
  status?: OrderStatus;
  dueAt?: Instant;
};
export type Role = 'customer' | 'staff' | 'operator';
export type Language = 'de' | 'en';
export type Profile = {
  id: Id;
  /** Empty until the provider or the person gives one. */
  displayName: string;
  email?: string;
  townId?: Id;
  role: Role;
  branchId?: Id;
  pointBalance: number;
  pushEnabled: boolean;
  language: Language;
  orderCount: number;
  createdAt: Instant;
};
export type Session = {
  token: string;
  expiresAt: Instant;
  profile: Profile;
};
export type Token = string;
export type NewSession = {
  code: Token;
  codeVerifier: Token;
  language?: Language;
};
export type Name = string;
export type Email = string;
export type ProfilePatch = {
  displayName?: Name;
  email?: Email;
  townId?: Id;
  pushEnabled?: boolean;
  language?: Language;
};
export type TypedCode = string;
export type CodeEntry = {
  code: TypedCode;
};
export type ShopType = 'bakery' | 'butcher';
export type Shop = {
  id: Id;
  name: string;
  shopType: ShopType;
  legalName: string;
  street: string;
  postcode: string;
  city: string;
  email: string;
  vatId?: string;
  active: boolean;
};
export type Latitude = number;
export type Longitude = number;
export type ClockTime = string;
export type OpeningRange = ClockTime[];
export type OpeningRanges = OpeningRange[];
export type OpeningHours = {
  mon?: OpeningRanges;
  tue?: OpeningRanges;
  wed?: OpeningRanges;
  thu?: OpeningRanges;
  fri?: OpeningRanges;
  sat?: OpeningRanges;
  sun?: OpeningRanges;
  holiday?: OpeningRanges;
};
export type LocalDate = string;
export type HoursOverride = {
  date: LocalDate;
  ranges: OpeningRanges;
};
export type Postcode = string;
export type Branch = {
  id: Id;
  townId: Id;
  townName: string;
  shopId: Id;
  shop: Shop;
  name: string;
  street: string;
  postcode: string;
  phone: string;
  lat: Latitude;
  lng: Longitude;
  imageUrl?: string;
  illustrationKey?: string;
  openingHours: OpeningHours;
  hoursOverrides: HoursOverride[];
  offersDelivery: boolean;
  deliveryPostcodes: Postcode[];
  prepMinutes: number;
  slotCapacity?: number;
  maxAdvanceDays: number;
  /** Present only while the pause lasts. */
  pausedUntil?: string;
  active: boolean;
  menuVersion: number;
  hasConfigurator: boolean;
  isOpen: boolean;
  /** Present when open and closing within 24 hours. */
  closesAt?: string;
  /** Present when closed and an opening lies ahead. */
  nextOpeningAt?: string;
};
export type BranchList = {
  data: Branch[];
};
export type Address = {
  id: Id;
  street: string;
  postcode: string;
  city: string;
  phone: string;
  note?: string;
};
export type AddressList = {
  data: Address[];
};
export type Phone = string;
export type Note = string;
export type NewAddress = {
  street: Name;
  postcode: Postcode;
  city: Name;
  phone: Phone;
  note?: Note | null;
};
export type AddressPatch = {
  street?: Name;
  postcode?: Postcode;
  city?: Name;
  phone?: Phone;
  note?: Note | null;
};
export type Member = {
  id: Id;
  displayName: string;
  email?: string;
  role: Role;
};
export type MemberList = {
  data: Member[];
};
export type Invitation = {
  id: Id;
  role: Role;
  branchId?: Id;
  /** Present only in the response that creates it. */
  code?: string;
  expiresAt: Instant;
};
export type InvitationList = {
  data: Invitation[];
};
export type NewInvitation = {
  role: Role;
  branchId?: Id;
};
export type RecommendationStatus = 'new' | 'contacted' | 'closed';
export type Recommendation = {
  id: Id;
  shopName: string;
  townName: string;
  note?: string;
  status: RecommendationStatus;
  createdAt: Instant;
};
export type RecommendationList = {
  data: Recommendation[];
  nextCursor?: string;
};
export type Description = string;
export type NewRecommendation = {
  shopName: Name;
  townName: Name;
  note?: Description;
};
export type RecommendationPatch = {
  shopName?: Name;
  townName?: Name;
  note?: Description | null;
  status?: RecommendationStatus;
};
export type FederalState =
  | 'BW'
  | 'BY'
  | 'BE'
  | 'BB'
  | 'HB'
  | 'HH'
  | 'HE'
  | 'MV'
  | 'NI'
  | 'NW'
  | 'RP'
  | 'SL'
  | 'SN'
  | 'ST'
  | 'SH'
  | 'TH';
export type Town = {
  id: Id;
  name: string;
  federalState: FederalState;
  active: boolean;
  /** Active branches of active shops. */
  branchCount: number;
};
export type TownList = {
  data: Town[];
};
export type NewTown = {
  name: Name;
  federalState: FederalState;
  active?: boolean;
};
export type TownPatch = {
  name?: Name;
  federalState?: FederalState;
  active?: boolean;
};
export type Deletion = {
  outcome: 'deleted' | 'deactivated';
};
export type ShopList = {
  data: Shop[];
};
export type VatId = string;
export type NewShop = {
  name: Name;
  shopType: ShopType;
  legalName: Name;
  street: Name;
  postcode: Postcode;
  city: Name;
  email: Email;
  vatId?: VatId | null;
  active?: boolean;
};
export type ShopPatch = {
  name?: Name;
  shopType?: ShopType;
  legalName?: Name;
  street?: Name;
  postcode?: Postcode;
  city?: Name;
  email?: Email;
  vatId?: VatId | null;
  active?: boolean;
};
export type Url = string;
export type IllustrationKey = string;
export type PrepMinutes = number;
export type SlotCapacity = number;
export type MaxAdvanceDays = number;
export type NewBranch = {
  townId: Id;
  shopId: Id;
  name: Name;
  street: Name;
  postcode: Postcode;
  phone: Phone;
  lat: Latitude;
  lng: Longitude;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
  openingHours?: OpeningHours;
  hoursOverrides?: HoursOverride[];
  offersDelivery?: boolean;
  deliveryPostcodes?: Postcode[];
  prepMinutes?: PrepMinutes;
  slotCapacity?: SlotCapacity | null;
  maxAdvanceDays?: MaxAdvanceDays;
  pausedUntil?: Instant | null;
  active?: boolean;
};
export type BranchPatch = {
  townId?: Id;
  shopId?: Id;
  name?: Name;
  street?: Name;
  postcode?: Postcode;
  phone?: Phone;
  lat?: Latitude;
  lng?: Longitude;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
  openingHours?: OpeningHours;
  hoursOverrides?: HoursOverride[];
  offersDelivery?: boolean;
  deliveryPostcodes?: Postcode[];
  prepMinutes?: PrepMinutes;
  slotCapacity?: SlotCapacity | null;
  maxAdvanceDays?: MaxAdvanceDays;
  pausedUntil?: Instant | null;
  active?: boolean;
};
export type SetupStep =
  | 'opening_hours'
  | 'menu'
  | 'staff'
  | 'delivery_postcodes'
  | 'branch_active'
  | 'shop_active'
  | 'town_active';
export type BranchOverview = {
  id: Id;
  name: string;
  street: string;
  townName: string;
  shopId: Id;
  imageUrl?: string;
  illustrationKey?: string;
  active: boolean;
  staffCount: number;
  itemCount: number;
  missingSetupSteps: SetupStep[];
};
export type BranchOverviewList = {
  data: BranchOverview[];
};
export type NetAmount = number;
export type NetQuantity = {
  amount: NetAmount;
  unit: 'g' | 'ml';
};
export type Item = {
  id: Id;
  categoryId: Id;
  name: string;
  description: string;
  priceCents: number;
  imageUrl?: string;
  illustrationKey?: string;
  available: boolean;
  soldOutDate?: LocalDate;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
  vatPercent: VatPercent;
  netQuantity?: NetQuantity;
  countryOfOrigin?: string;
  leadTimeHours: number;
  isConfigurable: boolean;
};
export type Category = {
  id: Id;
  branchId: Id;
  name: string;
  sort: number;
  items: Item[];
};
export type Component = {
  id: Id;
  groupId: Id;
  name: string;
  priceCents: number;
  /** A snack layer, such as `layer-ham`, or `layer-wheat` for both halves of a roll. */
  illustrationKey?: string;
  available: boolean;
  soldOutDate?: LocalDate;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
};
export type ComponentGroup = {
  id: Id;
  branchId: Id;
  name: string;
  minPick: number;
  maxPick: number;
  sort: number;
  components: Component[];
};
export type Menu = {
  branchId: Id;
  menuVersion: number;
  categories: Category[];
  componentGroups: ComponentGroup[];
};
export type MenuSort = {
  kind: 'categories' | 'items' | 'component_groups' | 'components';
  ids: Id[];
};
export type MenuCopy = {
  sourceBranchId: Id;
};
export type SortIndex = number;
export type NewCategory = {
  branchId: Id;
  name: Name;
  sort?: SortIndex;
};
export type CategoryPatch = {
  name?: Name;
  sort?: SortIndex;
};
export type PriceCents = number;
export type LeadTimeHours = number;
export type NewItem = {
  categoryId: Id;
  name: Name;
  description?: Description;
  priceCents: PriceCents;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
  available?: boolean;
  soldOutDate?: LocalDate | null;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
  vatPercent: VatPercent;
  netQuantity?: NetQuantity | null;
  countryOfOrigin?: Name | null;
  leadTimeHours?: LeadTimeHours;
  isConfigurable?: boolean;
};
export type ItemPatch = {
  categoryId?: Id;
  name?: Name;
  description?: Description;
  priceCents?: PriceCents;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
  available?: boolean;
  soldOutDate?: LocalDate | null;
  allergens?: Allergens;
  additives?: Additives;
  diet?: Diet;
  vatPercent?: VatPercent;
  netQuantity?: NetQuantity | null;
  countryOfOrigin?: Name | null;
  leadTimeHours?: LeadTimeHours;
  isConfigurable?: boolean;
};
export type PickCount = number;
export type NewComponentGroup = {
  branchId: Id;
  name: Name;
  minPick: PickCount;
  maxPick: PickCount;
  sort?: SortIndex;
};
export type ComponentGroupPatch = {
  name?: Name;
  minPick?: PickCount;
  maxPick?: PickCount;
  sort?: SortIndex;
};
export type NewComponent = {
  groupId: Id;
  name: Name;
  priceCents: PriceCents;
  illustrationKey?: IllustrationKey | null;
  available?: boolean;
  soldOutDate?: LocalDate | null;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
};
export type ComponentPatch = {
  groupId?: Id;
  name?: Name;
  priceCents?: PriceCents;
  illustrationKey?: IllustrationKey | null;
  available?: boolean;
  soldOutDate?: LocalDate | null;
  allergens?: Allergens;
  additives?: Additives;
  diet?: Diet;
};
export type UploadedImage = {
  imageUrl: string;
};
export type SlotDay = {
  date: LocalDate;
  isOpen: boolean;
};
export type Slot = {
  dueAt: Instant;
  reason?: ErrorCode;
};
export type SlotList = {
  date: LocalDate;
  openingRanges: OpeningRanges;
  days: SlotDay[];
  data: Slot[];
};
export type QuoteLine = {
  unitCents?: number;
  allergens: Allergens;
  additives: Additives;
  diet: Diet;
};
export type Quote = {
  lines: QuoteLine[];
  itemsCents: number;
  feeCents: number;
  totalCents: number;
  points: number;
  /** Present when pickup as soon as possible can be ordered. */
  asapAt?: string;
  /** Present when the requested time is refused and a slot is free. */
  nextFreeSlotAt?: string;
  nextOpeningAt?: Instant;
  problems: Problem[];
};
export type Quantity = number;
export type LineRequest = {
  itemId: Id;
  qty: Quantity;
  componentIds?: Id[];
  note?: Note;
};
export type LineRequests = LineRequest[];
export type QuoteRequest = {
  branchId: Id;
  mode: OrderMode;
  dueAt?: Instant;
  addressId?: Id;
  lines: LineRequests;
};
export type OrderBranch = {
  name: string;
  street: string;
  phone: string;
  imageUrl?: string;
  illustrationKey?: string;
};
export type PaymentMethod = 'paypal' | 'card';
export type PaymentStatus = 'created' | 'pending' | 'completed' | 'failed';
export type Actor = 'customer' | 'staff' | 'operator' | 'system';
export type OrderEventCause =
  | 'expired'
  | 'replaced'
  | 'without_code'
  | 'not_collected'
  | 'line_refunded'
  | 'customer_cancelled'
  | 'rejected'
  | 'not_accepted'
  | 'operator_refund'
  | 'late_capture'
  | 'amount_mismatch'
  | 'provider_refund';
export type OrderEvent = {
  status: OrderStatus;
  actor: Actor;
  cause?: OrderEventCause;
  /** Typed by staff or the operator. */
  reason?: string;
  createdAt: Instant;
};
export type Order = {
  id: Id;
  branchId: Id;
  branch: OrderBranch;
  mode: OrderMode;
  status: OrderStatus;
  dueAt: Instant;
  expiresAt: Instant;
  createdAt: Instant;
  orderNumber?: number;
  pickupCode?: string;
  addressSnapshot?: AddressSnapshot;
  lines: OrderLine[];
  itemsCents: number;
  feeCents: number;
  totalCents: number;
  refundedCents: number;
  pointsAwarded: number;
  /** Points that the handover will award. */
  pointsExpected: number;
  paymentRef?: string;
  paymentMethod?: PaymentMethod;
  paymentStatus?: PaymentStatus;
  isRefundPending: boolean;
  /** The pending refund ends the order. */
  isFullRefundPending?: boolean;
  /** Still `paid` at `dueAt`. */
  isAcceptanceLate: boolean;
  events: OrderEvent[];
  allowedActions: OrderAction[];
};
export type OrderList = {
  data: Order[];
  nextCursor?: string;
};
export type NewOrder = {
  id: Id;
  branchId: Id;
  mode: OrderMode;
  dueAt?: Instant;
  addressId?: Id;
  expectedTotalCents: number;
  lines: LineRequests;
};
export type PaymentApproval = {
  id: Id;
  approvalUrl: string;
  returnUrl: string;
  cancelUrl: string;
};
export type NewPayment = {
  orderId: Id;
  paymentMethod: PaymentMethod;
};
export type StaffOrderList = {
  data: StaffOrder[];
  nextCursor?: string;
};
export type AffectedOrder = {
  order: StaffOrder;
  problems: Problem[];
};
export type AffectedOrderList = {
  data: AffectedOrder[];
};
export type ProductionEntry = {
  name: string;
  qty: number;
  /** Units in orders that are `paid` or `accepted`. */
  openQty: number;
  imageUrl?: string;
  illustrationKey?: string;
};
export type ProductionList = {
  date: LocalDate;
  orderCount: number;
  items: ProductionEntry[];
  components: ProductionEntry[];
};
export type Reason = string;
export type RefundRequest = {
  reason: Reason;
};
export type NewLineRefund = {
  id: Id;
  lineId: Id;
  qty: Quantity;
};
export type HandoverRequest = {
  code: TypedCode;
  branchId?: Id;
  completeMissingSteps?: boolean;
  attemptId?: Id;
};
export type OrderSummary = {
  id: Id;
  orderNumber?: number;
  branchName: string;
  customerName: string;
  status: OrderStatus;
  dueAt: Instant;
  totalCents: number;
};
export type OrderSummaryList = {
  data: OrderSummary[];
  nextCursor?: string;
};
export type PaymentRecord = {
  id: Id;
  status: PaymentStatus;
  paymentMethod: PaymentMethod;
  amountCents: number;
  reference?: string;
  createdAt: Instant;
};
export type RefundStatus = 'pending' | 'completed' | 'failed';
export type RefundRecord = {
  id: Id;
  status: RefundStatus;
  amountCents: number;
  reference?: string;
  createdAt: Instant;
};
export type OrderHistory = {
  order: StaffOrder;
  branch: OrderBranch;
  customerEmail?: string;
  events: OrderEvent[];
  payments: PaymentRecord[];
  refunds: RefundRecord[];
};
export type Incident = {
  kind: 'order_open' | 'payment_pending' | 'refund_pending' | 'refund_failed';
  since: Instant;
  order: OrderSummary;
};
export type IncidentList = {
  data: Incident[];
  nextCursor?: string;
};
export type Month = string;
export type SettlementTotals = {
  orderCount: number;
  capturedCents: number;
  reducedVatSalesCents: number;
  standardVatSalesCents: number;
  reducedVatRefundsCents: number;
  standardVatRefundsCents: number;
  /** All refunds, service fees included. */
  refundedCents: number;
  /** Service fees captured, less those refunded. */
  serviceFeeCents: number;
  providerFeeCents: number;
  voucherCents: number;
  owedCents: number;
};
export type BranchSettlement = {
  branchId: Id;
  name: string;
  totals: SettlementTotals;
};
export type ShopSettlement = {
  shopId: Id;
  name: string;
  totals: SettlementTotals;
  branches: BranchSettlement[];
};
export type DailySales = {
  date: LocalDate;
  salesCents: number;
};
export type Settlement = {
  month: Month;
  totals: SettlementTotals;
  shops: ShopSettlement[];
  days: DailySales[];
};
export type SettlementMailRequest = {
  month: Month;
};
export type Reward = {
  id: Id;
  name: string;
  description: string;
  pointCost: number;
  valueCents: number;
  active: boolean;
  stock?: number;
  imageUrl?: string;
  illustrationKey?: string;
};
export type RewardList = {
  data: Reward[];
};
export type PointCost = number;
export type Stock = number;
export type NewReward = {
  name: Name;
  description?: Description;
  pointCost: PointCost;
  valueCents: PriceCents;
  active?: boolean;
  stock?: Stock | null;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
};
export type RewardPatch = {
  name?: Name;
  description?: Description;
  pointCost?: PointCost;
  valueCents?: PriceCents;
  active?: boolean;
  stock?: Stock | null;
  imageUrl?: Url | null;
  illustrationKey?: IllustrationKey | null;
};
export type RedemptionList = {
  data: Redemption[];
};
export type NewRedemption = {
  id: Id;
  rewardId: Id;
  expectedPointCost?: PointCost;
};
export type PointEntry = {
  id: Id;
  delta: number;
  reason: 'order' | 'redeem' | 'reversal';
  refId: Id;
  /** The name of the order's branch or of the reward. */
  label: string;
  createdAt: Instant;
};
export type PointEntryList = {
  data: PointEntry[];
  nextCursor?: string;
};
export type VoucherUse = {
  code: TypedCode;
  branchId?: Id;
  attemptId?: Id;
};
export const {
  useGetConfigQuery,
  useOpenEventStreamQuery,
  useCreateSessionMutation,
  useRenewSessionMutation,
  useDeleteSessionMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteProfileMutation,
  useExportProfileMutation,
  useAcceptInvitationMutation,
  useListFavoritesQuery,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
  useListMembersQuery,
  useRemoveMemberMutation,
  useListInvitationsQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useListRecommendationsQuery,
  useCreateRecommendationMutation,
  useUpdateRecommendationMutation,
  useDeleteRecommendationMutation,
  useListTownsQuery,
  useCreateTownMutation,
  useUpdateTownMutation,
  useDeleteTownMutation,
  useListAllTownsQuery,
  useListShopsQuery,
  useCreateShopMutation,
  useUpdateShopMutation,
  useDeleteShopMutation,
  useListBranchesQuery,
  useCreateBranchMutation,
  useGetBranchQuery,
  useUpdateBranchMutation,
  useDeleteBranchMutation,
  useListAllBranchesQuery,
  useGetMenuQuery,
  useSortMenuMutation,
  useCopyMenuMutation,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useCreateItemMutation,
  useUpdateItemMutation,
  useDeleteItemMutation,
  useCreateComponentGroupMutation,
  useUpdateComponentGroupMutation,
  useDeleteComponentGroupMutation,
  useCreateComponentMutation,
  useUpdateComponentMutation,
  useDeleteComponentMutation,
  useUploadImageMutation,
  useListSlotsQuery,
  useQuoteOrderQuery,
  useListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderQuery,
  useCancelOrderMutation,
  useCreatePaymentMutation,
  useCapturePaymentMutation,
  useGetQueueQuery,
  useSearchBranchOrdersQuery,
  useListAffectedOrdersQuery,
  useGetProductionListQuery,
  useAcceptOrderMutation,
  useMarkOrderReadyMutation,
  useCollectOrderMutation,
  useDispatchOrderMutation,
  useMarkOrderDeliveredMutation,
  useMarkOrderNotCollectedMutation,
  useRejectOrderMutation,
  useRefundOrderLineMutation,
  useHandOverOrderMutation,
  useSearchOrdersQuery,
  useGetOrderHistoryQuery,
  useRefundOrderMutation,
  useListIncidentsQuery,
  useGetSettlementQuery,
  useMailSettlementMutation,
  useListRewardsQuery,
  useCreateRewardMutation,
  useUpdateRewardMutation,
  useDeleteRewardMutation,
  useListAllRewardsQuery,
  useListVouchersQuery,
  useRedeemRewardMutation,
  useListPointEntriesQuery,
  useCheckVoucherMutation,
  useMarkVoucherUsedMutation,
} = injectedRtkApi;
