# Without timeouts, an unreachable Redis would block request threads indefinitely.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5}
