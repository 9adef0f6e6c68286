DROP TABLE oauth_tokens, oauth_grants, oauth_requests, oauth_clients;
