/** The screens that a tintwell:// link opens. */
export const linking = {
  prefixes: ['tintwell://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Formulate: '',
          Visualize: 'visualize',
          Shop: 'shop',
          MyOrders: 'orders',
          More: 'more',
        },
      },
      ShadeGrid: 'fan-decks/:fanDeckId',
      ShadeDetail: 'shades/:shadeId',
      Formula: 'shades/:shadeId/formula',
      SavedFormulas: 'saved-formulas',
      SavedRecipe: 'saved-formulas/:savedFormulaId',
      Products: 'shop/:category',
      ProductShades: 'products/:productId/shades',
      Cart: 'cart',
      OrderDetail: 'orders/:orderId',
      Updates: 'updates',
      UpdateDetail: 'updates/:announcementId',
      Rewards: 'rewards',
      GiftDetail: 'gifts/:giftId',
      Profile: 'profile',
      AddressForm: 'address',
      NotificationSettings: 'notification-settings',
      DeleteAccount: 'delete-account',
    },
  },
};
