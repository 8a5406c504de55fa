title: When the cloud moves
story: Leaving Sinai
intro: It has been one whole year since the night Israel left Egypt. It is time to remember, but some people are left out.
talk: Israel moved when the cloud moved and waited when it stayed. Which is harder for you, going when you are told or waiting?

speeches: |
  2 Let the children | god
  7 We are unclean | men-who-missed-passover | disappointed
  8 Wait, that | moses | kindly
  10 Say to the | god | graciously

scenes:
  - from: 1
    title: Passover in the desert
    event: true
    alt: A family shares flat bread and herbs on a rug outside their tent under a full moon, below Mount Sinai.
    picture: |
      mountain-foot night
      moon 80 full y:16
      tent 24 back lit size:1.3
      mat 50 size:1.3
      man 14 sitting happy
      girl 50 middle sitting happy holding:flatbread y:85 size:1.3
      woman 86 left sitting happy
      flatbread 42 size:1.4 focus
      herbs 59
  - from: 6
    title: Why are we left out?
    event: true
    alt: Three sad men with empty bowls plead with Moses, who looks up to listen for God’s answer.
    picture: |
      camp dusk
      moon 20 full y:18
      light-beam 85
      man 10 sad holding:bowl
      man 33 shrugging sad
      man 57 kneeling sad holding:bowl focus
      moses 86 left looking-up
  - from: 15
    title: Watching the cloud
    event: true
    alt: The cloud stands over the tabernacle by day and glows like fire by night, and children look up at it.
    picture: |
      desert wide
      cloud-and-fire focus
      donkey 14 loaded y:98 size:0.75
      girl 38 left pointing-up joyful y:97
      boy 62 pointing-up amazed y:97
      woman 86 left kneeling happy y:97

echoes: |
  2 keep the Passover
  16 fire by night
  22 a month, or a year

questions: |
  100 | 17 | What did Israel do when the cloud was taken up from the Tent? | They traveled | They slept | They hid | They planted seeds
  200 | 5 | Which feast did Israel keep at Sinai a year after leaving Egypt? | Passover | Trumpets | Booths | Weeks
  300 | 15 | What did the cloud over the tabernacle look like from evening until morning? | Fire | Snow | A rainbow | Silver
  400 | 8 | What did Moses tell the unclean men who asked why they must miss the feast? | Wait, that I may hear | Go, and never ask me this again | Come, and eat it in my own tent | Wash, and join us this evening
  500 | 11 | In which month could someone who was unclean or far away keep the feast he had missed? | The second | The third | The seventh | The twelfth

puzzleWords: |
  5 Sinai | The wilderness where Israel kept its second Passover
