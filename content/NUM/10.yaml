title: Two silver trumpets
story: Leaving Sinai
intro: Israel has camped at Mount Sinai for almost a year. Everything is ready. All they need is the signal.
talk: Moses told Hobab, “Come with us, and we will treat you well.” Whom could you invite to join in with you?

speeches: |
  2 Make two | god | instructing
  29 We are journeying | moses | inviting
  30 I will not | hobab | shaking his head
  31 Don’t leave | moses | pleading
  35 Rise up | moses | calling out
  36 Return | moses | prayerfully

scenes:
  - from: 1
    title: Sound the trumpets
    event: true
    alt: Two priests blow long silver trumpets, and children come running from their tents.
    picture: |
      camp dawn
      trumpet-priest 41 left
      trumpet-priest 59 focus
      boy 13 running joyful
      girl 87 left running joyful
  - from: 11
    title: The tribes march out
    event: true
    alt: A long procession with bright banners winds away from Mount Sinai, with Judah’s lion in front.
    picture: |
      mountain-foot morning wide
      banner-march
      banner 86 lion size:1.5 y:96
      nahshon 78 walking happy size:1.1 y:96 focus
      ox-wagon 70 back
  - from: 29
    title: Come with us
    event: true
    alt: Moses pleads with Hobab, who is turning away with his loaded camel.
    picture: |
      desert afternoon
      camel 74 middle loaded walking size:0.9
      moses 17 reaching worried
      hobab 48 left refusing sad focus
  - from: 33
    title: The ark goes first
    event: true
    alt: The ark is carried on its poles beneath the cloud, and Moses raises his arms.
    picture: |
      wilderness morning
      glory-cloud 62 y:20
      jordan-ark-bearers 63 size:0.8 focus
      moses 14 praising size:0.9

echoes: |
  2 two trumpets of silver
  28 they went forward
  29 Come with us
  35 Rise up

questions: |
  100 | 2 | What did God tell Moses to make for calling the people together? | Two trumpets | Two drums | Two bells | Two harps
  200 | 33 | What was carried ahead of Israel to seek out a resting place? | The ark | The lamp stand | The bronze basin | The table
  300 | 31 | What did Moses say Hobab could be for Israel in the wilderness? | Our eyes | Our hands | Our voice | Our shield
  400 | 4 | Who was to gather when only one of the silver instruments was blown? | The princes | The children | The Levites | The shepherds
  500 | 12 | In which wilderness did the cloud stay after Israel left Sinai? | Paran | Shur | Etham | Moab

quotations: |
  31 Don’t leave us, please ... be our eyes

puzzleWords: |
  29 Hobab | Moses begged him to be Israel’s desert guide
  12 Paran | The wilderness where the cloud stopped
