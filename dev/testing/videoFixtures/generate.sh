#!/bin/sh
# Regenerates the video fixtures with ffmpeg: H.264 with B-frames at 10 frames a second and a key
# frame each second, and AAC sound. Every frame differs, so tests identify a frame by its bytes.
set -eu
cd "$(dirname "$0")"

# Usage: encode_video OUTPUT SIZE DURATION_S HUE_DEG [OUTPUT_OPTION...]
encode_video() {
  output=$1 size=$2 duration_s=$3 hue_deg=$4
  shift 4
  ffmpeg -v error -y \
    -f lavfi -i "testsrc2=size=$size:rate=10,hue=h=$hue_deg" \
    -f lavfi -i "sine=frequency=$((300 + hue_deg)):sample_rate=16000" \
    -t "$duration_s" -c:v libx264 -crf 36 -pix_fmt yuv420p -g 10 -sc_threshold 0 -bf 2 \
    -c:a aac -b:a 8k -bitexact "$@" "$output"
}

encode_video first.mp4 96x54 24 0
encode_video second.mp4 96x54 24 120
encode_video silent.mp4 96x54 12 240 -an
encode_video smaller.mp4 64x36 12 60

# A recording whose process was killed in the middle of its seventh one-second fragment.
encode_video fragmented.mp4 96x54 12 180 -movflags frag_keyframe+empty_moov+default_base_moof
head -c "$(($(wc -c <fragmented.mp4) * 57 / 100))" fragmented.mp4 >truncated-fragmented.mp4
rm fragmented.mp4
