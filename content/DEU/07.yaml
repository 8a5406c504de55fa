title: Because the LORD loves you
story: Hear, Israel!
intro: Strong nations and their idols wait across the river, and Israel feels very small. Moses tells them why God chose such a little people.
talk: God did not choose Israel for being big or strong; he simply loved them. Who loves you just because you are you?
speeches: |
  1-5 When the LORD ... | moses | sternly
  6-16 For you are ... | moses | earnestly
  17-26 If you shall say ... | moses | giving courage
scenes:
  - from: 1
    title: Down come the idols
    alt: Men with an ax and a hammer topple a carved pole and a stone idol.
  - from: 6
    title: The fewest of all peoples
    alt: One small family with a lamb stands in a warm beam of light between huge, shadowy cities.
  - from: 17
    title: Little by little
    alt: Big striped hornets fly ahead of Israel as soldiers run and hide behind the rocks.
echoes: |
  8 the LORD loves you
  9 the faithful God
  22 little by little
questions: |
  100 | 8 | Why did Moses say that the LORD chose Israel? | He loves them | They were tall | They were rich | They were clever
  200 | 20 | Which stinging insect did Moses say that God would send among Israel’s enemies? | The hornet | The ant | The mosquito | The horsefly
  300 | 22 | How did Moses say that God would cast out the nations before Israel? | Little by little | All in one night | In seven days | With a great flood
  400 | 1 | How many nations “greater and mightier than you” did Moses name in the promised land? | Seven | Five | Ten | Twelve
  500 | 9 | For how many generations did Moses say that the faithful God keeps his covenant? | A thousand | Four | Seventy | A hundred
puzzleWords: |
  8 Pharaoh | God redeemed Israel from this king’s hand
