export const terms = {
  title: 'Terms of use',
  introduction: 'By using Awwab you agree to these terms. We’ve kept them short so that you can read them.',
  sections: [
    {
      title: 'Who Awwab is for',
      body: 'You must be 18 or over. You don’t need to give your real name. If you add neither an email nor a recovery code, we can’t recover your account when you lose your phone. If you turn on app lock, you need its PIN or your recovery code.',
    },
    {
      title: 'Support, not treatment',
      body: 'Awwab is a self-help tool. It isn’t medical care, therapy or an emergency service, and it gives no religious rulings. The companion is an AI and can be wrong. If you’re in danger, contact your local emergency services.',
    },
    {
      title: 'Free and Premium',
      body: 'Your streak, milestones, SOS, box breathing, check-ins, prayer reminders, the Library and 10 companion messages a day are free. Premium adds the other urge tools, unlimited messages, partner matching, community posting and certificate export. There are no ads.',
    },
    {
      title: 'Trial and payment',
      body: 'The App Store or Google Play takes payment, at the price shown before you confirm. We never see your card. The store decides who is eligible for the free trial, which becomes a paid subscription when it ends. Store receipts and a shared family payment method can show the name Awwab.',
    },
    {
      title: 'Renewal and cancellation',
      body: 'A subscription renews automatically unless you cancel it in your app store at least 24 hours before the trial or period ends. You keep Premium for the time you’ve paid for. Deleting the app or your account doesn’t cancel it. Refunds are handled by the store.',
    },
    {
      title: 'One account at a time',
      body: 'A subscription covers one Awwab account, on all of its devices. Restore moves it to the account you’re signed in to. When Premium ends, nothing you’ve written or earned is deleted.',
    },
    {
      title: 'Community and partners',
      body: 'Don’t post explicit content, harassment, advertising, links or contact details. What you write stays yours; by posting it you let us show it to other members. Moderators can hide posts and ban an account from the community and partners. A ban moves with a restored subscription. It never takes away SOS, your streak or your journal.',
    },
    {
      title: 'Leaving',
      body: 'You can export your data or delete your account in Settings at any time.',
    },
    {
      title: 'Our responsibility',
      body: 'We work to keep Awwab available and accurate, but can’t promise uninterrupted service or a particular result. If these terms change, the new version will appear here. Nothing in them limits your rights under consumer law.',
    },
  ],
} as const;
