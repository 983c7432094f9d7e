import type { TagDescription } from '@reduxjs/toolkit/query';
import type { TagType } from './baseApi';
import { generatedApi, type ServerEvent } from './generated';

type Tag = TagDescription<TagType>;

const addressChange = { invalidatesTags: ['Address'] } as const;
const favoriteChange = { invalidatesTags: ['Favorite'] } as const;
const memberChange = { invalidatesTags: ['Member'] } as const;
const menuChange = { invalidatesTags: ['Menu'] } as const;
const orderChange = { invalidatesTags: ['Order', 'Profile'] } as const;
const partnerChange = { invalidatesTags: ['Town', 'Shop', 'Branch'] } as const;
const queueChange = { invalidatesTags: ['Queue', 'Support'] } as const;
const recommendationChange = { invalidatesTags: ['Recommendation'] } as const;
const rewardChange = { invalidatesTags: ['Reward'] } as const;

function getOfferTags(branchId: string): Tag[] {
  return [
    { type: 'Branch', id: branchId },
    { type: 'Menu', id: branchId },
  ];
}

/** The generated endpoints, with the tags that decide which queries a change refetches. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    listFavorites: { providesTags: ['Favorite'] },
    addFavorite: favoriteChange,
    removeFavorite: favoriteChange,
    listAddresses: { providesTags: ['Address'] },
    createAddress: addressChange,
    updateAddress: addressChange,
    deleteAddress: addressChange,
    listMembers: { providesTags: ['Member'] },
    listInvitations: { providesTags: ['Member'] },
    removeMember: memberChange,
    createInvitation: memberChange,
    revokeInvitation: memberChange,
    createRecommendation: recommendationChange,
    updateRecommendation: recommendationChange,
    deleteRecommendation: recommendationChange,

    listTowns: { providesTags: ['Town'] },
    listAllTowns: { providesTags: ['Town'] },
    createTown: partnerChange,
    updateTown: partnerChange,
    deleteTown: partnerChange,
    listShops: { providesTags: ['Shop'] },
    createShop: partnerChange,
    updateShop: partnerChange,
    deleteShop: partnerChange,
    listBranches: {
      providesTags: branches => [
        'Branch',
        ...(branches?.data ?? []).map(({ id }): Tag => ({
          type: 'Branch',
          id,
        })),
      ],
    },
    getBranch: {
      providesTags: (_data, _error, { id }) => [{ type: 'Branch', id }],
    },
    listAllBranches: { providesTags: ['Branch', 'Menu', 'Member'] },
    createBranch: partnerChange,
    updateBranch: partnerChange,
    deleteBranch: partnerChange,

    getMenu: {
      providesTags: (_data, _error, { id }) => [{ type: 'Menu', id }],
    },
    sortMenu: menuChange,
    copyMenu: menuChange,
    createCategory: menuChange,
    updateCategory: menuChange,
    deleteCategory: menuChange,
    createItem: menuChange,
    updateItem: menuChange,
    deleteItem: menuChange,
    createComponentGroup: menuChange,
    updateComponentGroup: menuChange,
    deleteComponentGroup: menuChange,
    createComponent: menuChange,
    updateComponent: menuChange,
    deleteComponent: menuChange,

    listSlots: { providesTags: (_data, _error, { id }) => getOfferTags(id) },
    quoteOrder: {
      providesTags: (_data, _error, { quoteRequest }) => [
        'Address',
        ...getOfferTags(quoteRequest.branchId),
      ],
    },
    listOrders: { providesTags: ['Order'] },
    getOrder: { providesTags: ['Order'] },
    cancelOrder: orderChange,
    capturePayment: orderChange,

    getQueue: {
      providesTags: (_data, _error, { id }) => [{ type: 'Queue', id }],
    },
    getProductionList: {
      providesTags: (_data, _error, { id }) => [{ type: 'Queue', id }],
    },
    listAffectedOrders: {
      providesTags: (_data, _error, { id }) => [
        { type: 'Queue', id },
        ...getOfferTags(id),
      ],
    },
    getOrderHistory: { providesTags: ['Support'] },
    acceptOrder: queueChange,
    markOrderReady: queueChange,
    collectOrder: queueChange,
    dispatchOrder: queueChange,
    markOrderDelivered: queueChange,
    markOrderNotCollected: queueChange,
    rejectOrder: queueChange,
    refundOrderLine: queueChange,
    refundOrder: queueChange,
    handOverOrder: queueChange,

    listRewards: { providesTags: ['Reward'] },
    listAllRewards: { providesTags: ['Reward'] },
    createReward: rewardChange,
    updateReward: rewardChange,
    deleteReward: rewardChange,
    listVouchers: { providesTags: ['Bonus'] },
    redeemReward: { invalidatesTags: ['Bonus', 'Profile', 'Reward'] },
  },
});

export function getInvalidatedTags({ type, branchId }: ServerEvent): Tag[] {
  switch (type) {
    case 'order_changed':
      return ['Order', 'Profile', 'Bonus'];
    case 'profile_changed':
      return ['Profile', 'Bonus'];
    case 'order_received':
    case 'queue_changed':
      return [{ type: 'Queue', id: branchId }];
    case 'menu_changed':
      return [{ type: 'Menu', id: branchId }];
    case 'branch_changed':
      return [{ type: 'Branch', id: branchId }];
    default:
      return [];
  }
}
