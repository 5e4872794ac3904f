/** The accounts that `npm run dev` creates. The premium one has lists, games and a collection. */
export const DEV_LOGINS = {
    free: {email: 'free@example.com', password: 'warhost-dev'},
    premium: {email: 'premium@example.com', password: 'warhost-dev'},
};
