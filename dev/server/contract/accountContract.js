import {createEmail, createPurchase, PASSWORD} from './contractClient.js';

const EXPIRES_AT = '2099-01-01T00:00:00.000Z';
const NEW_PASSWORD = 'battery staple';

/**
 * Defines the tests of `/auth`, `/me` and `/rules`.
 *
 * @param {import('./index.js').TestRunner} runner
 * @param {ReturnType<typeof import('./contractClient.js').createContractClient>} client
 */
export function defineAccountContract({test, expect}, {sendRequest, registerUser, waitForMailedToken}) {
    const logIn = (email, password = PASSWORD) => sendRequest('POST /auth/login', {data: {email, password}});

    async function redeemFirstLink(email, {token, typedEmail = email} = {}) {
        const data = {email: typedEmail, token: await waitForMailedToken(email)};
        return sendRequest('POST /auth/magic/redeem', {token, data});
    }

    async function requestLink() {
        const email = createEmail();
        await sendRequest('POST /auth/magic', {data: {email}});
        return email;
    }

    function expectError(response, status, code) {
        expect(response).toEqual({status, data: {code, message: expect.any(String)}});
    }

    test('registration returns a session for the trimmed, lowercase address', async () => {
        const email = createEmail();

        const {status, data} = await sendRequest('POST /auth/register', {
            data: {email: ` ${email.toUpperCase()} `, password: PASSWORD},
        });

        expect(status).toBe(201);
        expect(data.user).toEqual({
            id: expect.any(String),
            email,
            isEmailVerified: false,
            hasPassword: true,
            createdAt: expect.any(String),
            premiumUntil: null,
            deletionRequestedAt: null,
        });
    });

    test('registration refuses a known address', async () => {
        const {email} = await registerUser();

        expectError(await sendRequest('POST /auth/register', {data: {email, password: PASSWORD}}), 409, 'emailTaken');
    });

    test('registration counts a password in code points', async () => {
        const data = {email: createEmail(), password: '🎲'.repeat(7)};

        expectError(await sendRequest('POST /auth/register', {data}), 400, 'invalidPassword');
    });

    test('a login token reads its user', async () => {
        const {email} = await registerUser();

        const {token, user} = (await logIn(email)).data;

        expect(await sendRequest('GET /me', {token})).toEqual({status: 200, data: user});
    });

    test('a wrong password and an unknown address get the same error', async () => {
        const {email} = await registerUser();

        expectError(await logIn(email, NEW_PASSWORD), 401, 'invalidCredentials');
        expectError(await logIn(createEmail()), 401, 'invalidCredentials');
    });

    test('logout revokes the token', async () => {
        const {token} = await registerUser();

        await sendRequest('POST /auth/logout', {token});

        expectError(await sendRequest('GET /sync', {token}), 401, 'unauthorized');
    });

    test('a magic link creates a verified user without a password', async () => {
        const {data} = await redeemFirstLink(await requestLink());

        expect(data.user).toMatchObject({isEmailVerified: true, hasPassword: false});
    });

    test('a magic link works once', async () => {
        const email = await requestLink();
        await redeemFirstLink(email);

        expectError(await redeemFirstLink(email), 400, 'invalidLink');
    });

    test('another address neither redeems a link nor uses it up', async () => {
        const email = await requestLink();

        expectError(await redeemFirstLink(email, {typedEmail: createEmail()}), 400, 'invalidLink');
        expect((await redeemFirstLink(email)).status).toBe(200);
    });

    test('a first redemption with the user’s token keeps the password', async () => {
        const {email, token} = await registerUser();

        await redeemFirstLink(email, {token});

        expect((await logIn(email)).status).toBe(200);
    });

    test('a first redemption without the user’s token locks out whoever registered', async () => {
        const {email, token} = await registerUser();

        await redeemFirstLink(email);

        expectError(await logIn(email), 401, 'invalidCredentials');
        expectError(await sendRequest('GET /me', {token}), 401, 'unauthorized');
    });

    test('a password change needs the current password', async () => {
        const {token} = await registerUser();

        expectError(
            await sendRequest('PUT /me/password', {token, data: {password: NEW_PASSWORD}}),
            400,
            'incorrectPassword',
        );
    });

    test('a password change revokes only the other tokens', async () => {
        const {email, token} = await registerUser();
        const otherToken = (await logIn(email)).data.token;

        await sendRequest('PUT /me/password', {token, data: {password: NEW_PASSWORD, currentPassword: PASSWORD}});

        expect((await sendRequest('GET /me', {token})).status).toBe(200);
        expect((await sendRequest('GET /me', {token: otherToken})).status).toBe(401);
    });

    test('a token from a magic link sets a password without the current one', async () => {
        const email = await requestLink();
        const {token} = (await redeemFirstLink(email)).data;

        await sendRequest('PUT /me/password', {token, data: {password: NEW_PASSWORD}});

        expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    test('a purchase sets premiumUntil', async () => {
        const {token} = await registerUser();

        await sendRequest('POST /me/entitlement', {token, data: createPurchase(EXPIRES_AT)});

        expect((await sendRequest('GET /me', {token})).data.premiumUntil).toBe(EXPIRES_AT);
    });

    test('a purchase serves one account', async () => {
        const [owner, other] = [await registerUser(), await registerUser()];
        const data = createPurchase(EXPIRES_AT);
        await sendRequest('POST /me/entitlement', {token: owner.token, data});

        expectError(await sendRequest('POST /me/entitlement', {token: other.token, data}), 409, 'purchaseInUse');
    });

    test('deletion revokes the token, and can still be retried with it', async () => {
        const {token} = await registerUser();

        await sendRequest('POST /me/deletion', {token});

        expectError(await sendRequest('GET /me', {token}), 401, 'unauthorized');
        expect((await sendRequest('POST /me/deletion', {token})).status).toBe(202);
    });

    test('the rules are not sent again for the current version', async () => {
        const {version} = (await sendRequest('GET /rules/latest')).data;

        const response = await sendRequest('GET /rules/latest', {headers: {'If-None-Match': `"${version}"`}});

        expect(response.status).toBe(304);
    });
}
