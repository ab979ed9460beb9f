import click
from flask.cli import AppGroup

from clearhop.status.services import is_cloud_enabled, set_cloud_enabled

cloud_commands = AppGroup("cloud", help="Switch sign-in and sync on or off, without a restart.")


def print_cloud_status() -> None:
    click.echo(f"Cloud saving is {'enabled' if is_cloud_enabled() else 'disabled'}.")


@cloud_commands.command("enable")
def enable_cloud() -> None:
    """Allow sign-in, sync and sockets."""
    set_cloud_enabled(True)
    print_cloud_status()


@cloud_commands.command("disable")
def disable_cloud() -> None:
    """Refuse sign-in, sync and sockets. Stored links are kept."""
    set_cloud_enabled(False)
    print_cloud_status()


@cloud_commands.command("status")
def show_cloud_status() -> None:
    """Print the current setting."""
    print_cloud_status()
