going-to: { en: "I am going to {to}.", ko: "{to|으로/로} 가요.", category: step }
