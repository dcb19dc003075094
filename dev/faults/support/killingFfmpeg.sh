#!/bin/sh
# Runs FFmpeg, then kills the server that called it, unless the call was its start-up check.
ffmpeg "$@" && { [ "$1" = -version ] || kill -KILL "$PPID"; }
