from pennant.cli import cli

cli(prog_name="pennant")
