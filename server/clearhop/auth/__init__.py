"""Sign-in by emailed code, access tokens and accounts."""
