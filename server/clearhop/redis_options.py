# Without timeouts, an unreachable Redis would block request threads indefinitely. The rate limiter
# can wait for two of them in one request, which must still end within the app's timeout of 8 s.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}
