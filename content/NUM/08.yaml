title: Seven lamps and willing helpers
story: Leaving Sinai
intro: The gifts have all been given. Now the lamps must be lit, and the Levites made ready for their first day of work.
talk: When Levites grew older, they still helped the younger ones. What has an older person taught you to do?

speeches: |
  2 Speak to Aaron | god | gently
  6 Take the Levites | god | instructing
  24 This is what | god

scenes:
  - from: 1
    title: Aaron lights the lamps
    event: true
    alt: Aaron reaches up to light the seven flames of the golden lamp stand in the dark holy place.
    picture: |
      holy-place night close
      glow 64
      lampstand 66 size:1.25 focus
      aaron 22 vestments reaching holding:lamp peaceful size:0.92
  - from: 5
    title: The Levites are made clean
    event: true
    alt: Moses sprinkles drops of water over kneeling Levites with shaved heads and fresh white clothes.
    picture: |
      desert noon
      tabernacle 72 far size:1.3
      moses 14 blessing
      healed-man 48 left praying size:0.9 y:96 focus
      healed-man 68 left praying size:0.9 y:96
      healed-man 88 left praying size:0.9 y:96
      water-spray 54 y:47 size:1.3
      basin 31 size:0.7
  - from: 20
    title: Young and old serve together
    alt: A white-haired Levite sits and shows a young Levite how to carry a water jar to the tabernacle.
    picture: |
      camp afternoon
      tabernacle 74 back
      stool 20
      levite on:stool old pointing happy size:1.1
      levite 64 youth balancing happy size:1.1 focus

echoes: |
  2 light the lamps
  19 as a gift
  21 they washed their clothes

questions: |
  100 | 2-3 | What did Aaron light to shine in front of the golden stand? | Seven lamps | Two torches | A bonfire | Ten candles
  200 | 7 | What was sprinkled on the Levites to make them clean? | Water | Sand | Flour | Salt
  300 | 10 | What did the Israelites lay on the Levites when presenting them to God? | Their hands | Their cloaks | Gold chains | Palm branches
  400 | 25 | At what age did Levites retire from the work? | Fifty | Forty | Sixty | Seventy
  500 | 11 | As what kind of offering did Aaron present the Levites? | Wave | Drink | Trespass | Meal

puzzleWords: |
  6 Levites | The helpers who were washed and given to God
