title: God will provide
story: Abraham and Isaac
intro: Abraham loves his son Isaac more than anything on earth. Now comes the hardest test of his life, but God is watching over them both.
talk: Abraham trusted that God would provide, even when he could not see how. When has God given our family just what we needed?

speeches: |
  1 Abraham | god | calling
  1 Here I am | abraham | ready
  2 Now take | god | slow and solemn
  5 Stay here | abraham | quietly
  7 My father | isaac | wondering
  7 Here I am | abraham | tenderly
  7 Here is | isaac | puzzled
  8 God will | abraham | trusting
  11 Abraham, Abraham | angel-of-the-lord | calling out quickly
  11 Here I am | abraham | trembling
  12 Don’t lay | angel-of-the-lord | strong and kind
  14 The LORD Will | narrator
  14 On the | narrator
  16 I have sworn | angel-of-the-lord | with joy
  20 Behold, Milcah | messenger-to-abraham | bringing good news

scenes:
  - from: 1
    title: The road to Moriah
    event: true
    alt: Isaac carries wood up a mountain beside Abraham and his torch, while two young men wait below with the donkey.
    picture: |
      mountain-foot dawn
      donkey 15 back y:72 size:0.9
      servant 5 back y:76
      servant 28 back left y:74
      firewood 45 flying y:63 size:1.7 rotate:-25
      isaac 53 youth walking worried size:1.15 y:98 focus
      abraham 78 walking sad holding:torch y:92 size:1.1
  - from: 9
    title: A ram in the thicket
    event: true
    alt: Abraham hugs Isaac by the altar as an angel points to a ram caught by its horns in a bush.
    picture: |
      summit
      angel 54 flying pointing happy y:24 size:0.68 rotate:42
      altar 46 back wood size:1.2
      abraham 13 embracing joyful
      isaac 29 youth left embracing
      bush 76 size:1.7 y:84
      ram 74 left size:1.25 y:96 focus
      tangled-branches 69 y:95 size:1.4
  - from: 15
    title: Like the stars and the sand
    alt: Abraham and Isaac look out over a long sandy seashore under a sky full of stars.
    picture: |
      void
      starlit-shore
      abraham 30 pointing-up joyful focus
      isaac 58 youth looking-up amazed
  - from: 20
    title: News from far away
    alt: A messenger with a camel tells Abraham about his brother’s many children and a little girl named Rebekah.
    picture: |
      camp afternoon
      camel 86 middle left size:0.75
      stranger 16 speaking joyful focus
      abraham 52 left sitting amazed y:96
      dream 60 size:1.15 y:26
      boy in:dream waving
      boy in:dream happy
      boy in:dream dancing
      rebekah in:dream child waving

notes: |
  9-10 | violent | On the mountain, Abraham builds the altar and gets ready to give Isaac back to God.

echoes: |
  1 Here I am
  8 God will provide
  17 like the stars
  21 Buz his brother

questions: |
  100 | 13 | Which animal did Abraham find caught in the thicket? | A ram | A lion | A camel | A rabbit
  200 | 6 | What did Isaac carry up the mountain? | The wood | The fire | The water | The tent
  300 | 11-12 | Who called out to tell Abraham not to harm Isaac? | The LORD’s angel | The king of Salem | The boy’s mother | The two young men
  400 | 14 | What did Abraham name the place where Isaac was spared? | The LORD Will Provide | The LORD Is My Banner | The LORD Is Peace | The House of God
  500 | 2 | To which land did God send Abraham with Isaac, to test him? | Moriah | Midian | Moab | Goshen

quotations: |
  7 Here is the fire and the wood ... burnt offering
  8 God will provide himself the lamb

puzzleWords: |
  2 Moriah | The land where God provided a ram
