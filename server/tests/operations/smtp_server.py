import asyncio
import email
import email.policy

from tests.operations.polling import TIMEOUT_SECONDS


class SmtpServer:
    """A minimal SMTP peer on loopback. It listens on the same port after a restart."""

    def __init__(self):
        self.port = 0
        self.messages = asyncio.Queue()

    async def __aenter__(self):
        await self.start_listening()
        return self

    async def __aexit__(self, *exception_info):
        self.stop_listening()

    async def start_listening(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()

    async def receive_message(self):
        return await asyncio.wait_for(self.messages.get(), TIMEOUT_SECONDS)

    async def _handle_connection(self, reader, writer):
        writer.write(b"220 localhost\r\n")
        while command := (await reader.readline()).upper():
            if command.startswith(b"DATA"):
                writer.write(b"354 Continue\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.put_nowait(
                    email.message_from_bytes(content, policy=email.policy.default)
                )
            writer.write(b"221 Closing\r\n" if command.startswith(b"QUIT") else b"250 OK\r\n")
        writer.close()
