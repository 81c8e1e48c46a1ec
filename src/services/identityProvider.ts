import { authorize } from 'react-native-app-auth';

export interface AuthorizationRequest {
  clientId: string;
  redirectUrl: string;
  authorizeUrl: string;
  tokenUrl: string;
  nonce: string;
}

export interface IdentityProvider {
  /** Runs the provider's sign-in, and returns its ID token. Rejects if the user cancels. */
  requestIdToken(request: AuthorizationRequest): Promise<string>;
}

export const appAuthIdentityProvider: IdentityProvider = {
  async requestIdToken({
    clientId,
    redirectUrl,
    authorizeUrl,
    tokenUrl,
    nonce,
  }) {
    const { idToken } = await authorize({
      clientId,
      redirectUrl,
      scopes: ['openid', 'profile', 'email'],
      serviceConfiguration: {
        authorizationEndpoint: authorizeUrl,
        tokenEndpoint: tokenUrl,
      },
      additionalParameters: { nonce, prompt: 'select_account' },
    });
    return idToken;
  },
};
