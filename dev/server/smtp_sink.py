"""A loopback SMTP server that delivers nothing: `python smtp_sink.py PORT DIRECTORY`."""

import asyncio
from contextlib import suppress
from email.message import Message
from pathlib import Path
from urllib.parse import quote

import click
from aiosmtpd import handlers
from aiosmtpd.smtp import SMTP


class SinkHandler(handlers.Message):
    """Prints each subject, which holds the sign-in code, and saves the message for tests."""

    def __init__(self, output_directory: Path) -> None:
        super().__init__()
        self.output_directory = output_directory

    def handle_message(self, message: Message) -> None:
        recipient = str(message["X-RcptTo"])
        click.echo(f"{recipient}: {message['Subject']}")
        self.output_directory.mkdir(parents=True, exist_ok=True)
        path = self.output_directory / f"{quote(recipient, safe='')}.eml"
        path.write_bytes(message.as_bytes())


async def serve_smtp(port: int, handler: SinkHandler) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


@click.command()
@click.argument("port", type=int)
@click.argument("output_directory", type=click.Path(path_type=Path))
def run_sink(port: int, output_directory: Path) -> None:
    """Listen on PORT, and keep each recipient's latest message in OUTPUT_DIRECTORY."""
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(port, SinkHandler(output_directory)))


if __name__ == "__main__":
    run_sink()
